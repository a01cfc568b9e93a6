import { rmSync } from 'node:fs';
import path from 'node:path';
import { runReactNative } from '../runReactNative.mjs';
import { IOS_DIRECTORY, KOTLIN_DIRECTORY } from './project.mjs';

const OUTPUT_DIRECTORY = 'output/codegen';
const JAVA_SPEC_DIRECTORY = `${OUTPUT_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;
const IOS_SPEC_HEADER = `${OUTPUT_DIRECTORY}/build/generated/ios/ReactCodegen/MorrowSpecs/MorrowSpecs.h`;

/** Returns "name/parameter count" for each match of `pattern`, whose groups are the name and the parameters. */
function listJvmMethods(source, pattern) {
  return [...source.matchAll(pattern)].map(([, name, parameters]) => {
    const parameterCount = parameters
      .split(',')
      .filter(parameter => parameter.trim() !== '').length;
    return `${name}/${parameterCount}`;
  });
}

/** Returns each instance method's selector, such as "getOffers:resolve:reject:". */
function listSelectors(source) {
  return [...source.matchAll(/^- \([^)]*\)([^;{]+)/gm)].map(
    ([, signature]) =>
      signature.match(/\w+:(?!:)/g)?.join('') ?? signature.trim(),
  );
}

function* checkImplementation(filePath, expectedMethods, actualMethods) {
  for (const method of expectedMethods) {
    if (!actualMethods.includes(method)) {
      yield `${filePath} does not implement ${method}`;
    }
  }
}

function* checkAndroidModule(project, moduleName) {
  const filePath = `${KOTLIN_DIRECTORY}/${moduleName}Module.kt`;
  const spec = project.readText(
    `${JAVA_SPEC_DIRECTORY}/Native${moduleName}Spec.java`,
  );
  yield* checkImplementation(
    filePath,
    listJvmMethods(spec, /abstract \w+ (\w+)\(([^)]*)\)/g),
    listJvmMethods(
      project.readText(filePath),
      /override fun (\w+)\(([^)]*)\)/g,
    ),
  );

  const reactPackage = project.readText(`${KOTLIN_DIRECTORY}/MorrowPackage.kt`);
  if (!reactPackage.includes(`-> ${moduleName}Module(`)) {
    yield `MorrowPackage.kt does not create ${moduleName}Module`;
  }
}

function* checkIosModule(project, moduleName) {
  const filePath = `${IOS_DIRECTORY}/RCT${moduleName}.mm`;
  const [protocol] = project
    .readText(IOS_SPEC_HEADER)
    .match(new RegExp(`@protocol Native${moduleName}Spec .*?@end`, 's'));
  yield* checkImplementation(
    filePath,
    listSelectors(protocol),
    listSelectors(project.readText(filePath)),
  );

  const { modulesProvider } =
    project.readJson('package.json').codegenConfig.ios;
  if (modulesProvider[moduleName] !== `RCT${moduleName}`) {
    yield `codegenConfig.ios.modulesProvider does not map ${moduleName} to RCT${moduleName}`;
  }
}

/** Runs codegen for both platforms, and checks that each specification is implemented and registered. */
export function* checkTurboModules(project) {
  const outputPath = project.resolvePath(OUTPUT_DIRECTORY);
  rmSync(outputPath, { recursive: true, force: true });
  runReactNative(project.rootDirectory, [
    'codegen',
    '--platform=all',
    `--outputPath=${outputPath}`,
  ]);

  for (const specPath of project.listFiles('specs', /\/Native\w+\.ts$/)) {
    const moduleName = path.parse(specPath).name.replace('Native', '');
    yield* checkAndroidModule(project, moduleName);
    yield* checkIosModule(project, moduleName);
  }
}
