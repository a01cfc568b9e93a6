// Builds both release bundles into output/bundle/ as the native builds do, and checks them.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { BYTECODE_BUDGET_BYTES, checkBundle } from './bundle/checkBundle.mjs';
import { runReactNative } from './runReactNative.mjs';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const rootDirectory = process.cwd();

/** Returns the compiler that React Native depends on, whose bytecode version matches its runtime. */
function findHermesc() {
  const reactNativePath = createRequire(import.meta.url).resolve(
    'react-native',
  );
  const packagePath = createRequire(reactNativePath).resolve(
    'hermes-compiler/package.json',
  );
  return path.join(packagePath, '../hermesc', HERMESC_PATHS[process.platform]);
}

function buildBundle(platform) {
  const outputDirectory = path.join(rootDirectory, 'output/bundle', platform);
  const scriptPath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${scriptPath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  runReactNative(rootDirectory, [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  // -output-source-map moves the debug information out of the bytecode.
  execFileSync(findHermesc(), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    scriptPath,
  ]);
  return {
    sourceMap: JSON.parse(readFileSync(sourceMapPath, 'utf8')),
    bytecodeSize: statSync(bytecodePath).size,
  };
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(3)} MB`;
}

for (const platform of ['android', 'ios']) {
  const { sourceMap, bytecodeSize } = buildBundle(platform);
  const size = formatMegabytes(bytecodeSize);
  const budget = formatMegabytes(BYTECODE_BUDGET_BYTES);
  console.log(
    `${platform}: ${size} of bytecode (budget ${budget}), ${sourceMap.sources.length} modules`,
  );
  for (const problem of checkBundle({
    sourceMap,
    bytecodeSize,
    rootDirectory,
  })) {
    console.error(`  ${problem}`);
    process.exitCode = 1;
  }
}
