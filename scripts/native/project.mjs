import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import plist from 'plist';

export const ANDROID_MAIN = 'android/app/src/main';
export const ANDROID_MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
export const KOTLIN_DIRECTORY = `${ANDROID_MAIN}/java/app/morrow`;
export const IOS_DIRECTORY = 'ios/Morrow';
export const INFO_PLIST = `${IOS_DIRECTORY}/Info.plist`;

/** Throws on any well-formedness error. */
export function parseXml(text) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(text, 'text/xml');
}

export function getElements(parent, tagName) {
  return Array.from(parent.getElementsByTagName(tagName));
}

/** Gives read access to the project in `rootDirectory`. All paths are relative to that directory. */
export function openProject(rootDirectory) {
  const resolvePath = filePath => path.resolve(rootDirectory, filePath);
  const readBytes = filePath => readFileSync(resolvePath(filePath));
  const readText = filePath => readBytes(filePath).toString('utf8');
  return {
    rootDirectory,
    resolvePath,
    readBytes,
    readText,
    readJson: filePath => JSON.parse(readText(filePath)),
    readPlist: filePath => plist.parse(readText(filePath)),
    readXml: filePath => parseXml(readText(filePath)),
    hasFile: filePath => existsSync(resolvePath(filePath)),
    /** Lists the paths at any depth under `directory` that match `pattern`. */
    listFiles: (directory, pattern) =>
      readdirSync(resolvePath(directory), { recursive: true })
        .map(entry => path.posix.join(directory, ...entry.split(path.sep)))
        .filter(filePath => pattern.test(filePath)),
  };
}

/** Returns the names of the runtime dependencies that hold native code. */
export function listNativeDependencies(project) {
  return Object.keys(project.readJson('package.json').dependencies).filter(
    name =>
      project.hasFile(`node_modules/${name}/android`) ||
      readdirSync(project.resolvePath(`node_modules/${name}`)).some(entry =>
        entry.endsWith('.podspec'),
      ),
  );
}
