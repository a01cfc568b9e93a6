import { existsSync } from 'node:fs';
import path from 'node:path';
import { Lang, parse } from '@ast-grep/napi';

export const BYTECODE_BUDGET_BYTES = 2_900_000;

const DEVELOPMENT_PATH_PATTERN = /^(dev|test)\/|\.test\.\w+$/;
const NETWORK_API_RULE = {
  any: [
    { kind: 'identifier' },
    { kind: 'property_identifier' },
    { kind: 'shorthand_property_identifier_pattern' },
  ],
  regex: '^(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon)$',
};

/** Returns the app's own modules in a Metro source map as { filePath, source }. */
function listOwnModules({ sources, sourcesContent }, rootDirectory) {
  return sources
    .map((sourcePath, index) => ({
      filePath: path
        .relative(rootDirectory, path.resolve(rootDirectory, sourcePath))
        .replaceAll(path.sep, '/'),
      source: sourcesContent[index],
    }))
    .filter(({ filePath }) => !filePath.includes('node_modules/'));
}

function findNetworkApis(filePath, source) {
  if (!/\.[jt]sx?$/.test(filePath)) {
    return [];
  }
  const language = filePath.endsWith('.ts') ? Lang.TypeScript : Lang.Tsx;
  return parse(language, source)
    .root()
    .findAll({ rule: NETWORK_API_RULE })
    .map(node => node.text());
}

/** Returns the TypeScript module of the same name as a bundled JSON file, if the bundle lacks it. */
function findShadowedModule(filePath, bundledPaths, rootDirectory) {
  const modulePath = filePath.replace(/\.json$/, '.ts');
  const isShadowed =
    !bundledPaths.includes(modulePath) &&
    existsSync(path.join(rootDirectory, modulePath));
  return isShadowed ? modulePath : undefined;
}

/** Yields each reason why the bundle must not be released. */
export function* checkBundle({ sourceMap, bytecodeSize, rootDirectory }) {
  const modules = listOwnModules(sourceMap, rootDirectory);
  const bundledPaths = modules.map(({ filePath }) => filePath);
  for (const { filePath, source } of modules) {
    const shadowedPath = findShadowedModule(
      filePath,
      bundledPaths,
      rootDirectory,
    );
    if (shadowedPath) {
      yield `An import resolved to ${filePath} instead of ${shadowedPath}`;
    }
    if (DEVELOPMENT_PATH_PATTERN.test(filePath)) {
      yield `The bundle holds development file ${filePath}`;
    }
    for (const apiName of findNetworkApis(filePath, source)) {
      yield `${filePath} uses network API ${apiName}`;
    }
  }
  if (bytecodeSize >= BYTECODE_BUDGET_BYTES) {
    yield `bytecodeSize is ${bytecodeSize} bytes, expected less than ${BYTECODE_BUDGET_BYTES}`;
  }
}
