import { BYTECODE_BUDGET_BYTES, checkBundle } from './checkBundle.mjs';

function findProblems(modules, bytecodeSize = BYTECODE_BUDGET_BYTES - 1) {
  const rootDirectory = process.cwd();
  const sourceMap = {
    sources: Object.keys(modules).map(name => `${rootDirectory}/${name}`),
    sourcesContent: Object.values(modules),
  };
  return [...checkBundle({ sourceMap, bytecodeSize, rootDirectory })];
}

it.each(['dev/main.tsx', 'test/fakeBilling.ts', 'src/domain/runs.test.ts'])(
  'reports %s in the bundle',
  filePath => {
    expect(findProblems({ [filePath]: '' })).toEqual([
      `The bundle holds development file ${filePath}`,
    ]);
  },
);

it.each([
  ['fetch(url);', 'fetch'],
  ['globalThis.fetch(url);', 'fetch'],
  ['const { fetch } = globalThis;', 'fetch'],
  ['new XMLHttpRequest();', 'XMLHttpRequest'],
  ['new WebSocket(url);', 'WebSocket'],
])('reports the network API in `%s`', (source, apiName) => {
  expect(findProblems({ 'src/sync.ts': source })).toEqual([
    `src/sync.ts uses network API ${apiName}`,
  ]);
});

it('accepts the name of a network API in a comment, a string or a longer name', () => {
  const source = "// fetch\nconst fetchOffer = () => <Text>{'fetch'}</Text>;";

  expect(findProblems({ 'src/Offer.tsx': source })).toEqual([]);
});

it("accepts a library's network code and test directory", () => {
  expect(
    findProblems({ 'node_modules/library/test/index.js': 'fetch(url);' }),
  ).toEqual([]);
});

it('reports a JSON file that was resolved in place of its module', () => {
  expect(findProblems({ 'src/content/sessions.json': '[]' })).toEqual([
    'An import resolved to src/content/sessions.json instead of src/content/sessions.ts',
  ]);
});

it('accepts a JSON file that is bundled with its module', () => {
  expect(
    findProblems({
      'src/content/sessions.json': '[]',
      'src/content/sessions.ts': '',
    }),
  ).toEqual([]);
});

it('reports bytecode that reaches the budget', () => {
  expect(findProblems({}, BYTECODE_BUDGET_BYTES)).toEqual([
    'bytecodeSize is 2900000 bytes, expected less than 2900000',
  ]);
});
