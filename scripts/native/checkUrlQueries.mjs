import { ANDROID_MANIFEST, getElements, INFO_PLIST } from './project.mjs';

const HELPLINE_SCHEMES = ['tel', 'sms'];

/** Without these declarations, canOpenURL reports that the phone cannot call or text. */
export function* checkUrlQueries(project) {
  const androidSchemes = getElements(
    project.readXml(ANDROID_MANIFEST),
    'queries',
  )
    .flatMap(queries => getElements(queries, 'data'))
    .map(data => data.getAttribute('android:scheme'));
  const { LSApplicationQueriesSchemes: iosSchemes = [] } =
    project.readPlist(INFO_PLIST);

  for (const scheme of HELPLINE_SCHEMES) {
    if (!androidSchemes.includes(scheme)) {
      yield `<queries> lacks scheme "${scheme}"`;
    }
    if (!iosSchemes.includes(scheme)) {
      yield `LSApplicationQueriesSchemes lacks scheme "${scheme}"`;
    }
  }
}
