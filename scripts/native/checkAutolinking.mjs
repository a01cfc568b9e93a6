import { runReactNative } from '../runReactNative.mjs';
import { listNativeDependencies } from './project.mjs';

/** Checks that autolinking links each native dependency on both platforms, and no development tool. */
export function* checkAutolinking(project) {
  const { dependencies } = JSON.parse(
    runReactNative(project.rootDirectory, ['config']),
  );
  const expectedNames = listNativeDependencies(project).filter(
    name => name !== 'react-native',
  );
  for (const name of expectedNames) {
    for (const platform of ['android', 'ios']) {
      if (!dependencies[name]?.platforms[platform]) {
        yield `${name} is not autolinked on ${platform}`;
      }
    }
  }
  for (const name of Object.keys(dependencies)) {
    if (!expectedNames.includes(name)) {
      yield `${name} is autolinked but is not a runtime dependency`;
    }
  }
}
