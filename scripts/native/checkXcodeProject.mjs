import path from 'node:path';
import xcode from 'xcode';
import { INFO_PLIST, IOS_DIRECTORY } from './project.mjs';

const PROJECT_FILE = 'ios/Morrow.xcodeproj/project.pbxproj';

function removeQuotes(value) {
  return String(value).replaceAll('"', '');
}

/** Returns the paths in the build phase of type `phaseType`. The groups have no paths of their own. */
function listPhaseFiles(objects, phaseType) {
  const [phase] = Object.values(objects[phaseType]);
  return phase.files.map(({ value: buildFileId }) => {
    const { fileRef } = objects.PBXBuildFile[buildFileId];
    const referencePath = objects.PBXFileReference[fileRef].path;
    return path.posix.join('ios', removeQuotes(referencePath));
  });
}

function* checkPhase(project, objects, phaseType, expectedFiles) {
  const phaseFiles = listPhaseFiles(objects, phaseType);
  for (const filePath of expectedFiles) {
    if (!phaseFiles.includes(filePath)) {
      yield `${filePath} is not in ${phaseType}`;
    }
  }
  for (const filePath of phaseFiles) {
    if (!project.hasFile(filePath)) {
      yield `${phaseType} lists ${filePath}, which does not exist`;
    }
  }
}

function* checkBuildSettings(project, objects) {
  const { version } = project.readJson('package.json');
  const targetConfigurations = Object.values(
    objects.XCBuildConfiguration,
  ).filter(configuration => configuration.buildSettings?.INFOPLIST_FILE);
  for (const { name, buildSettings } of targetConfigurations) {
    const marketingVersion = removeQuotes(buildSettings.MARKETING_VERSION);
    if (marketingVersion !== version) {
      yield `${name}: MARKETING_VERSION is ${marketingVersion}, expected ${version}`;
    }
    const header = removeQuotes(buildSettings.SWIFT_OBJC_BRIDGING_HEADER);
    if (!project.hasFile(`ios/${header}`)) {
      yield `${name}: SWIFT_OBJC_BRIDGING_HEADER ${header} does not exist`;
    }
  }
}

function* checkAssetCatalog(project) {
  for (const filePath of project.listFiles(IOS_DIRECTORY, /Contents\.json$/)) {
    for (const { filename } of project.readJson(filePath).images ?? []) {
      if (!project.hasFile(`${path.dirname(filePath)}/${filename}`)) {
        yield `${filePath} lists ${filename}, which does not exist`;
      }
    }
  }
}

/** Checks that the Xcode project parses and builds every source, resource and font. */
export function* checkXcodeProject(project) {
  const { objects } = xcode
    .project(project.resolvePath(PROJECT_FILE))
    .parseSync().hash.project;
  const sources = project.listFiles(IOS_DIRECTORY, /\.(swift|mm?)$/);
  const fonts = project.listFiles('assets/fonts', /\.ttf$/);
  const resources = project.listFiles(
    IOS_DIRECTORY,
    /\.(xcassets|storyboard|xcprivacy)$/,
  );

  yield* checkPhase(project, objects, 'PBXSourcesBuildPhase', sources);
  yield* checkPhase(project, objects, 'PBXResourcesBuildPhase', [
    ...resources,
    ...fonts,
  ]);
  const { UIAppFonts = [] } = project.readPlist(INFO_PLIST);
  for (const fontName of fonts.map(font => path.basename(font))) {
    if (!UIAppFonts.includes(fontName)) {
      yield `UIAppFonts does not list ${fontName}`;
    }
  }
  yield* checkBuildSettings(project, objects);
  yield* checkAssetCatalog(project);
}
