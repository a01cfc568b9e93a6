import path from 'node:path';
import { ANDROID_MAIN, getElements, KOTLIN_DIRECTORY } from './project.mjs';

/** Notifee looks this up by name at run time, so no native file refers to it. */
const NOTIFICATION_ICON = 'drawable/ic_notification';

/** Returns "type/name" for each resource that the app defines. */
function listResources(project) {
  return project
    .listFiles(`${ANDROID_MAIN}/res`, /\.(png|xml)$/)
    .flatMap(filePath => {
      const [type] = path.basename(path.dirname(filePath)).split('-');
      if (type !== 'values') {
        return `${type}/${path.parse(filePath).name}`;
      }
      return getElements(project.readXml(filePath).documentElement, '*').map(
        element => `${element.tagName}/${element.getAttribute('name')}`,
      );
    });
}

/** Returns "type/name" for each @type/name in XML and each R.type.name in Kotlin. */
function listResourceReferences(project) {
  const pattern = /(?:[">]@|(?<![\w.])R\.)(\w+)[/.]([\w.]+)/g;
  return project
    .listFiles(ANDROID_MAIN, /\.(xml|kt)$/)
    .flatMap(filePath => [...project.readText(filePath).matchAll(pattern)])
    .map(([, type, name]) => `${type}/${name}`);
}

/** Checks that Gradle finds every Kotlin source, font and resource. */
export function* checkAndroidProject(project) {
  for (const filePath of project.listFiles('android/app/src', /\.kt$/)) {
    if (
      path.dirname(filePath) !== KOTLIN_DIRECTORY ||
      !/^package app\.morrow$/m.test(project.readText(filePath))
    ) {
      yield `${filePath} is not in package app.morrow`;
    }
  }

  for (const font of project.listFiles('assets/fonts', /\.ttf$/)) {
    const copy = `${ANDROID_MAIN}/${font}`;
    if (
      !project.hasFile(copy) ||
      !project.readBytes(copy).equals(project.readBytes(font))
    ) {
      yield `${copy} is not a copy of ${font}`;
    }
  }

  const resources = listResources(project);
  const references = [NOTIFICATION_ICON, ...listResourceReferences(project)];
  for (const reference of new Set(references)) {
    if (!resources.includes(reference)) {
      yield `Resource ${reference} is not defined`;
    }
  }
}
