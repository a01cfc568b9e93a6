import {
  ANDROID_MAIN,
  ANDROID_MANIFEST,
  getElements,
  IOS_DIRECTORY,
} from './project.mjs';

const EXPECTED_ATTRIBUTES = {
  'android:allowBackup': 'false',
  'android:fullBackupContent': 'false',
  'android:dataExtractionRules': '@xml/data_extraction_rules',
};
const EXTRACTION_MODES = ['cloud-backup', 'device-transfer'];
const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

function* checkExtractionRules(project) {
  const rules = project.readXml(
    `${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`,
  );
  for (const mode of EXTRACTION_MODES) {
    const excludedDomains = getElements(rules, mode)
      .flatMap(section => getElements(section, 'exclude'))
      .filter(rule => rule.getAttribute('path') === '.')
      .map(rule => rule.getAttribute('domain'));
    for (const domain of STORAGE_DOMAINS) {
      if (!excludedDomains.includes(domain)) {
        yield `<${mode}> does not exclude domain "${domain}"`;
      }
    }
  }
}

/** Checks that neither platform backs up or transfers the app's data. */
export function* checkBackupRules(project) {
  const manifest = project.readXml(ANDROID_MANIFEST);
  const [application] = getElements(manifest, 'application');
  for (const [name, expected] of Object.entries(EXPECTED_ATTRIBUTES)) {
    const actual = application.getAttribute(name);
    if (actual !== expected) {
      yield `${name} is "${actual}", expected "${expected}"`;
    }
  }
  yield* checkExtractionRules(project);

  const appDelegate = project.readText(`${IOS_DIRECTORY}/AppDelegate.swift`);
  if (
    !/^\s*excludeStorageFromBackup\(\)$/m.test(appDelegate) ||
    !/^\s*values\.isExcludedFromBackup = true$/m.test(appDelegate)
  ) {
    yield 'AppDelegate.swift does not set isExcludedFromBackup at launch';
  }
}
