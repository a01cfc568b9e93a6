// Checks android/ and ios/ as far as that is possible without their SDKs. It compiles nothing.
import { checkAndroidPermissions } from './native/checkAndroidPermissions.mjs';
import { checkAndroidProject } from './native/checkAndroidProject.mjs';
import { checkAutolinking } from './native/checkAutolinking.mjs';
import { checkBackupRules } from './native/checkBackupRules.mjs';
import { checkIosPrivacy } from './native/checkIosPrivacy.mjs';
import { checkSyntax } from './native/checkSyntax.mjs';
import { checkTurboModules } from './native/checkTurboModules.mjs';
import { checkUrlQueries } from './native/checkUrlQueries.mjs';
import { checkXcodeProject } from './native/checkXcodeProject.mjs';
import { collectProblems } from './native/collectProblems.mjs';

const CHECKS = {
  'Kotlin, Swift and XML syntax': checkSyntax,
  'Android sources, fonts and resources': checkAndroidProject,
  'Xcode project': checkXcodeProject,
  'Codegen and Turbo Native Modules': checkTurboModules,
  Autolinking: checkAutolinking,
  'Backup rules': checkBackupRules,
  'Android release permissions': checkAndroidPermissions,
  'iOS permissions and privacy manifest': checkIosPrivacy,
  'URL queries': checkUrlQueries,
};

for (const [title, check] of Object.entries(CHECKS)) {
  const problems = await collectProblems(check, process.cwd());
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${title}`);
  for (const problem of problems) {
    console.error(`     ${problem}`);
    process.exitCode = 1;
  }
}
