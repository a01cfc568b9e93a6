import { spawnSync } from 'node:child_process';
import path from 'node:path';

/** Runs the React Native CLI in `rootDirectory` and returns its stdout. Throws if it fails. */
export function runReactNative(rootDirectory, commandArguments) {
  const cliPath = path.join(rootDirectory, 'node_modules/react-native/cli.js');
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [cliPath, ...commandArguments],
    { cwd: rootDirectory, encoding: 'utf8' },
  );
  if (status !== 0) {
    // Codegen writes its errors to stdout.
    throw new Error(
      `react-native ${commandArguments[0]} exited with status ${status}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}
