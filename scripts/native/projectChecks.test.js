import { checkAndroidProject } from './checkAndroidProject.mjs';
import { checkAutolinking } from './checkAutolinking.mjs';
import { checkSyntax } from './checkSyntax.mjs';
import { checkTurboModules } from './checkTurboModules.mjs';
import { checkXcodeProject } from './checkXcodeProject.mjs';
import {
  ANDROID_MAIN,
  ANDROID_MANIFEST,
  INFO_PLIST,
  IOS_DIRECTORY,
  KOTLIN_DIRECTORY,
} from './project.mjs';
import {
  createProjectCopy,
  expectProblem,
  removeFile,
  removeProjectCopy,
  replaceText,
  runCheck,
  writeFile,
} from './projectCopy';

const XCODE_PROJECT = 'ios/Morrow.xcodeproj/project.pbxproj';

beforeEach(() => {
  jest.useRealTimers();
  createProjectCopy();
});

afterEach(removeProjectCopy);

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

    expect(await runCheck(checkTurboModules)).toEqual([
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

    expect(await runCheck(checkAutolinking)).toEqual([
      'react-native-svg is not autolinked on ios',
    ]);
  });
});
