import { findBundleProblems } from './findBundleProblems';

const STYLED_CODE = '(0,t.injectData)({rules:{"bg-background":{n:[]}}})';
const SOURCE_PATHS = ['/index.tsx', '/src/AppRoot.tsx', '/node_modules/expo/dev/index.js'];

test('accepts a styled bundle of app and library code', () => {
  expect(findBundleProblems(STYLED_CODE, SOURCE_PATHS)).toEqual([]);
});

test.each(['/dev/auth/testLogins.ts', '/src/storage/testing/testRecords.ts'])(
  'reports %s',
  (sourcePath) => {
    expect(findBundleProblems(STYLED_CODE, [...SOURCE_PATHS, sourcePath])).toEqual([
      `The bundle contains ${sourcePath}.`,
    ]);
  },
);

test('reports a bundle that uses a class name but has no rule for it', () => {
  const code = '(0,t.injectData)({rules:{}});jsx(View,{className:"bg-background"})';

  expect(findBundleProblems(code, SOURCE_PATHS)).toEqual(["The bundle lacks NativeWind's styles."]);
});

test('reports source paths that are not relative to the project', () => {
  expect(findBundleProblems(STYLED_CODE, ['/home/ada/hitherto/index.tsx'])).toEqual([
    'The source map lacks /index.tsx.',
  ]);
});
