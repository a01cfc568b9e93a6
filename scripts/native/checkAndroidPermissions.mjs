import StreamZip from 'node-stream-zip';
import {
  ANDROID_MANIFEST,
  getElements,
  listNativeDependencies,
  parseXml,
} from './project.mjs';

/** What a release may hold. docs/privacy.md gives the reason for each. */
const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'com.android.vending.BILLING',
];

/** From libraries that Gradle downloads, whose manifests are not in node_modules. */
const MAVEN_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.INTERNET',
  'com.android.vending.BILLING',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

async function readArchiveManifest(archivePath) {
  const { async: AsyncZip } = StreamZip;
  const archive = new AsyncZip({ file: archivePath });
  try {
    const bytes = await archive.entryData('AndroidManifest.xml');
    return parseXml(bytes.toString('utf8'));
  } finally {
    await archive.close();
  }
}

async function readLibraryManifests(project) {
  const filePaths = listNativeDependencies(project)
    .map(name => `node_modules/${name}/android`)
    .filter(project.hasFile)
    .flatMap(directory =>
      project.listFiles(
        directory,
        /\/(src\/main\/AndroidManifest\w*\.xml|libs\/.*\.aar)$/,
      ),
    );
  return Promise.all(
    filePaths.map(filePath =>
      filePath.endsWith('.aar')
        ? readArchiveManifest(project.resolvePath(filePath))
        : project.readXml(filePath),
    ),
  );
}

function listPermissions(manifest, { isRemoved }) {
  return getElements(manifest, 'uses-permission')
    .filter(
      element =>
        (element.getAttribute('tools:node') === 'remove') === isRemoved,
    )
    .map(element => element.getAttribute('android:name'));
}

/** Merges the permissions as Gradle does for a release, and compares them with the allowed ones. */
export async function* checkAndroidPermissions(project) {
  const releaseManifest = project.readXml(
    'android/app/src/release/AndroidManifest.xml',
  );
  const manifests = [
    releaseManifest,
    project.readXml(ANDROID_MANIFEST),
    ...(await readLibraryManifests(project)),
  ];
  const requested = manifests.flatMap(manifest =>
    listPermissions(manifest, { isRemoved: false }),
  );
  const removed = listPermissions(releaseManifest, { isRemoved: true });
  const merged = new Set(
    [...requested, ...MAVEN_PERMISSIONS].filter(
      permission => !removed.includes(permission),
    ),
  );

  for (const permission of merged) {
    if (!ALLOWED_PERMISSIONS.includes(permission)) {
      yield `A release would hold ${permission}`;
    }
  }
  for (const permission of ALLOWED_PERMISSIONS) {
    if (!merged.has(permission)) {
      yield `A release would lack ${permission}`;
    }
  }
}
