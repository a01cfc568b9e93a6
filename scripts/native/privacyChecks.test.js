import { checkAndroidPermissions } from './checkAndroidPermissions.mjs';
import { checkBackupRules } from './checkBackupRules.mjs';
import { checkIosPrivacy } from './checkIosPrivacy.mjs';
import { checkUrlQueries } from './checkUrlQueries.mjs';
import {
  ANDROID_MAIN,
  ANDROID_MANIFEST,
  INFO_PLIST,
  IOS_DIRECTORY,
} from './project.mjs';
import {
  createProjectCopy,
  expectProblem,
  removeProjectCopy,
  replaceText,
} from './projectCopy';

const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const PRIVACY_MANIFEST = `${IOS_DIRECTORY}/PrivacyInfo.xcprivacy`;

beforeEach(() => {
  jest.useRealTimers();
  createProjectCopy();
});

afterEach(removeProjectCopy);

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
