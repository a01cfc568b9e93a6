/* eslint-env jest */
// Test helpers that break a temporary copy of the real project.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { collectProblems } from './collectProblems.mjs';
import { IOS_DIRECTORY } from './project.mjs';

const COPIED_PATHS = [
  'android/app/build.gradle',
  'android/app/src',
  'assets',
  IOS_DIRECTORY,
  'ios/Morrow.xcodeproj',
  'ios/Podfile',
  'package.json',
  'specs',
];

let rootDirectory;

export function createProjectCopy() {
  rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'morrow-native-'));
  for (const copiedPath of COPIED_PATHS) {
    fs.cpSync(copiedPath, resolvePath(copiedPath), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'));
}

export function removeProjectCopy() {
  fs.rmSync(rootDirectory, { recursive: true });
}

function resolvePath(filePath) {
  return path.join(rootDirectory, filePath);
}

export function writeFile(filePath, text) {
  fs.writeFileSync(resolvePath(filePath), text);
}

export function replaceText(filePath, pattern, replacement) {
  const text = fs.readFileSync(resolvePath(filePath), 'utf8');
  writeFile(filePath, text.replace(pattern, replacement));
}

export function removeFile(filePath) {
  fs.rmSync(resolvePath(filePath));
}

export function runCheck(check) {
  return collectProblems(check, rootDirectory);
}

export async function expectProblem(check, expectedText) {
  expect(await runCheck(check)).toContainEqual(
    expect.stringContaining(expectedText),
  );
}
