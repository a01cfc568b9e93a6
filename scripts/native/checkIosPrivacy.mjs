import {
  INFO_PLIST,
  IOS_DIRECTORY,
  listNativeDependencies,
} from './project.mjs';

/** Returns "category reason" for each required-reason API in a privacy manifest. */
function listApiReasons({ NSPrivacyAccessedAPITypes = [] }) {
  return NSPrivacyAccessedAPITypes.flatMap(entry =>
    entry.NSPrivacyAccessedAPITypeReasons.map(
      reason => `${entry.NSPrivacyAccessedAPIType} ${reason}`,
    ),
  );
}

/** Checks that the app asks for no protected resource, and that its privacy manifest covers its libraries'. */
export function* checkIosPrivacy(project) {
  for (const key of Object.keys(project.readPlist(INFO_PLIST))) {
    if (key.endsWith('UsageDescription') || key === 'UIFileSharingEnabled') {
      yield `Info.plist sets ${key}`;
    }
  }

  const manifest = project.readPlist(`${IOS_DIRECTORY}/PrivacyInfo.xcprivacy`);
  if (
    manifest.NSPrivacyTracking !== false ||
    manifest.NSPrivacyCollectedDataTypes.length > 0
  ) {
    yield 'PrivacyInfo.xcprivacy declares tracking or collected data';
  }

  const declaredReasons = listApiReasons(manifest);
  const libraryManifests = listNativeDependencies(project)
    .flatMap(name => project.listFiles(`node_modules/${name}`, /\.xcprivacy$/))
    .map(project.readPlist);
  for (const reason of new Set(libraryManifests.flatMap(listApiReasons))) {
    if (!declaredReasons.includes(reason)) {
      yield `PrivacyInfo.xcprivacy lacks ${reason}, which a library declares`;
    }
  }
}
