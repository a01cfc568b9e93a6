import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { checkAndroidPermissions } from './checkAndroidPermissions.mjs';
import { checkAndroidProject } from './checkAndroidProject.mjs';
import { checkAutolinking } from './checkAutolinking.mjs';
import { checkBackupRules } from './checkBackupRules.mjs';
import { checkIosPrivacy } from './checkIosPrivacy.mjs';
import { checkSyntax } from './checkSyntax.mjs';
import { checkTurboModules } from './checkTurboModules.mjs';
import { checkUrlQueries } from './checkUrlQueries.mjs';
import { checkXcodeProject } from './checkXcodeProject.mjs';
import { collectProblems } from './collectProblems.mjs';
import {
  ANDROID_MAIN,
  ANDROID_MANIFEST,
  INFO_PLIST,
  IOS_DIRECTORY,
  KOTLIN_DIRECTORY,
} from './project.mjs';

const COPIED_PATHS = [
  'android/app/build.gradle',
  'android/app/src',
  'assets',
  IOS_DIRECTORY,
  'ios/Morrow.xcodeproj',
  'ios/Podfile',
  'package.json',
  'specs',
];
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const PRIVACY_MANIFEST = `${IOS_DIRECTORY}/PrivacyInfo.xcprivacy`;
const XCODE_PROJECT = 'ios/Morrow.xcodeproj/project.pbxproj';

// Each test breaks a copy of the real project in one way.
let rootDirectory;

beforeEach(() => {
  jest.useRealTimers();
  rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'morrow-native-'));
  for (const copiedPath of COPIED_PATHS) {
    fs.cpSync(copiedPath, resolvePath(copiedPath), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'));
});

afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));

function resolvePath(filePath) {
  return path.join(rootDirectory, filePath);
}

function writeFile(filePath, text) {
  fs.writeFileSync(resolvePath(filePath), text);
}

function replaceText(filePath, pattern, replacement) {
  const text = fs.readFileSync(resolvePath(filePath), 'utf8');
  writeFile(filePath, text.replace(pattern, replacement));
}

function removeFile(filePath) {
  fs.rmSync(resolvePath(filePath));
}

async function expectProblem(check, expectedText) {
  expect(await collectProblems(check, rootDirectory)).toContainEqual(
    expect.stringContaining(expectedText),
  );
}

describe('checkSyntax', () => {
  it.each([
    [`${KOTLIN_DIRECTORY}/Broken.kt`, 'class Broken { fun run( = 1 }'],
    [`${KOTLIN_DIRECTORY}/Unclosed.kt`, 'class Unclosed {\n  fun run() {}\n'],
    [`${IOS_DIRECTORY}/Broken.swift`, 'class Broken { func run( -> }'],
    [`${IOS_DIRECTORY}/Unclosed.swift`, 'class Unclosed {\n  func run() {}\n'],
    [`${ANDROID_MAIN}/res/values/broken.xml`, '<resources><color></resources>'],
    [`${IOS_DIRECTORY}/Broken.plist`, '<plist version=1.0></plist>'],
  ])('reports %s', async (filePath, source) => {
    writeFile(filePath, source);

    await expectProblem(checkSyntax, filePath);
  });
});

describe('checkAndroidProject', () => {
  it('reports a source in another package', async () => {
    writeFile(`${KOTLIN_DIRECTORY}/Stray.kt`, 'package com.example\n');

    await expectProblem(checkAndroidProject, 'Stray.kt is not in package');
  });

  it('reports a font that is not linked', async () => {
    removeFile(`${ANDROID_MAIN}/assets/fonts/Poppins-Bold.ttf`);

    await expectProblem(checkAndroidProject, 'Poppins-Bold.ttf is not a copy');
  });

  it('reports an undefined resource in XML', async () => {
    replaceText(ANDROID_MANIFEST, '@string/app_name', '@string/title');

    await expectProblem(checkAndroidProject, 'string/title is not defined');
  });

  it('reports an undefined resource in Kotlin', async () => {
    replaceText(
      `${KOTLIN_DIRECTORY}/MainActivity.kt`,
      'launch_screen',
      'cover',
    );

    await expectProblem(checkAndroidProject, 'drawable/cover is not defined');
  });
});

describe('checkXcodeProject', () => {
  it('reports a project file that does not parse', async () => {
    replaceText(XCODE_PROJECT, 'objects = {', 'objects = {{');

    await expectProblem(checkXcodeProject, 'Expected');
  });

  it('reports a source that is not compiled', async () => {
    writeFile(`${IOS_DIRECTORY}/Stray.swift`, '');

    await expectProblem(checkXcodeProject, 'Stray.swift is not in PBXSources');
  });

  it('reports a compiled source that does not exist', async () => {
    removeFile(`${IOS_DIRECTORY}/SceneDelegate.swift`);

    await expectProblem(
      checkXcodeProject,
      'SceneDelegate.swift, which does not',
    );
  });

  it('reports a font that is not bundled', async () => {
    writeFile('assets/fonts/Extra.ttf', '');

    await expectProblem(checkXcodeProject, 'Extra.ttf is not in PBXResources');
  });

  it('reports a font that Info.plist omits', async () => {
    replaceText(INFO_PLIST, '<string>Poppins-Bold.ttf</string>', '');

    await expectProblem(checkXcodeProject, 'does not list Poppins-Bold.ttf');
  });

  it('reports a version that differs from package.json', async () => {
    replaceText('package.json', /"version": ".*"/, '"version": "99.0.0"');

    await expectProblem(checkXcodeProject, 'expected 99.0.0');
  });

  it('reports a missing icon', async () => {
    removeFile(
      `${IOS_DIRECTORY}/Images.xcassets/AppIcon.appiconset/icon-180.png`,
    );

    await expectProblem(
      checkXcodeProject,
      'icon-180.png, which does not exist',
    );
  });
});

describe('checkTurboModules', () => {
  const SPEC = 'specs/NativeDeviceControls.ts';

  it('reports a specification that codegen rejects', async () => {
    replaceText(SPEC, 'isEnabled: boolean', 'isEnabled: Unknown');

    await expectProblem(checkTurboModules, 'Unknown');
  });

  it('reports a changed method on both platforms', async () => {
    replaceText(SPEC, 'playHapticCue()', 'playHapticCue(strength: number)');

    expect(await collectProblems(checkTurboModules, rootDirectory)).toEqual([
      `${KOTLIN_DIRECTORY}/DeviceControlsModule.kt does not implement playHapticCue/1`,
      `${IOS_DIRECTORY}/RCTDeviceControls.mm does not implement playHapticCue:`,
    ]);
  });

  it('reports a module that the Android package omits', async () => {
    replaceText(
      `${KOTLIN_DIRECTORY}/MorrowPackage.kt`,
      /.*-> DeviceControls.*/,
      '',
    );

    await expectProblem(checkTurboModules, 'not create DeviceControlsModule');
  });

  it('reports a module that modulesProvider omits', async () => {
    replaceText('package.json', '"DeviceControls": "RCTDeviceControls",', '');

    await expectProblem(checkTurboModules, 'does not map DeviceControls');
  });
});

describe('checkAutolinking', () => {
  it('reports a dependency that is not linked on a platform', async () => {
    writeFile(
      'react-native.config.js',
      "module.exports = { dependencies: { 'react-native-svg': { platforms: { ios: null } } } };",
    );

    expect(await collectProblems(checkAutolinking, rootDirectory)).toEqual([
      'react-native-svg is not autolinked on ios',
    ]);
  });
});

describe('checkBackupRules', () => {
  it('reports allowBackup="true"', async () => {
    replaceText(ANDROID_MANIFEST, 'allowBackup="false"', 'allowBackup="true"');

    await expectProblem(checkBackupRules, 'android:allowBackup is "true"');
  });

  it('reports a domain that device transfer would copy', async () => {
    replaceText(
      `${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`,
      /(<device-transfer>.*?)<exclude domain="database".*?>/s,
      '$1',
    );

    await expectProblem(
      checkBackupRules,
      '<device-transfer> does not exclude domain "database"',
    );
  });

  it('reports an iOS launch that skips the exclusion', async () => {
    replaceText(
      `${IOS_DIRECTORY}/AppDelegate.swift`,
      'excludeStorageFromBackup()',
      '// excludeStorageFromBackup()',
    );

    await expectProblem(checkBackupRules, 'does not set isExcludedFromBackup');
  });
});

describe('checkAndroidPermissions', () => {
  it.each([
    ['INTERNET', 'a Maven library'],
    ['USE_BIOMETRIC', "a library's source manifest"],
    ['ACCESS_NOTIFICATION_POLICY', "a library's archive"],
  ])('reports %s from %s unless the release removes it', async name => {
    replaceText(RELEASE_MANIFEST, new RegExp(`.*permission.${name}.*`), '');

    await expectProblem(
      checkAndroidPermissions,
      `hold android.permission.${name}`,
    );
  });

  it('reports an unexpected permission in the main manifest', async () => {
    replaceText(ANDROID_MANIFEST, 'SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM');

    await expectProblem(
      checkAndroidPermissions,
      'hold android.permission.USE_EXACT',
    );
  });

  it('reports the removal of a permission that the app needs', async () => {
    replaceText(RELEASE_MANIFEST, 'USE_FINGERPRINT', 'POST_NOTIFICATIONS');

    await expectProblem(
      checkAndroidPermissions,
      'lack android.permission.POST_',
    );
  });
});

describe('checkIosPrivacy', () => {
  it('reports a usage description', async () => {
    replaceText(
      INFO_PLIST,
      '<dict>',
      '<dict><key>NSCameraUsageDescription</key><string>Photos</string>',
    );

    await expectProblem(checkIosPrivacy, 'sets NSCameraUsageDescription');
  });

  it('reports tracking', async () => {
    replaceText(PRIVACY_MANIFEST, '<false/>', '<true/>');

    await expectProblem(checkIosPrivacy, 'declares tracking');
  });

  it("reports a library's reason that the manifest omits", async () => {
    replaceText(PRIVACY_MANIFEST, '<string>85F4.1</string>', '');

    await expectProblem(checkIosPrivacy, 'DiskSpace 85F4.1');
  });
});

describe('checkUrlQueries', () => {
  it('reports a scheme that Android cannot query', async () => {
    replaceText(ANDROID_MANIFEST, '<data android:scheme="sms" />', '');

    await expectProblem(checkUrlQueries, '<queries> lacks scheme "sms"');
  });

  it('reports a scheme that iOS cannot query', async () => {
    replaceText(INFO_PLIST, '<string>tel</string>', '');

    await expectProblem(checkUrlQueries, 'QueriesSchemes lacks scheme "tel"');
  });
});
