import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { IOS_DIRECTORY } from './project.mjs';

const LANGUAGES = { '.kt': 'kotlin', '.swift': 'swift' };
const XML_PATTERN = /\.(xml|plist|xcprivacy|storyboard|xcscheme)$/;
const DIRECTORIES = [
  'android/app/src',
  IOS_DIRECTORY,
  'ios/Morrow.xcodeproj/xcshareddata',
];

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers from an error with an ERROR node, or by inserting an empty token. */
function findErrorNode(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && isInsertedToken(node))) {
    return node;
  }
  return node.children().map(findErrorNode).find(Boolean);
}

function isInsertedToken(node) {
  return !node.isNamed() && node.text() === '';
}

/** Parses each Kotlin, Swift and XML file. This finds syntax errors, not type errors. */
export function* checkSyntax(project) {
  const listFiles = pattern =>
    DIRECTORIES.flatMap(directory => project.listFiles(directory, pattern));

  for (const filePath of listFiles(/\.(kt|swift)$/)) {
    const language = LANGUAGES[path.extname(filePath)];
    const root = parse(language, project.readText(filePath)).root();
    const errorNode = findErrorNode(root);
    if (errorNode) {
      yield `${filePath}:${errorNode.range().start.line + 1}: syntax error`;
    }
  }
  for (const filePath of listFiles(XML_PATTERN)) {
    try {
      project.readXml(filePath);
    } catch (error) {
      yield `${filePath}: malformed XML: ${error.message}`;
    }
  }
}
