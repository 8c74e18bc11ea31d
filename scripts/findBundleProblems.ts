const ENTRY_PATH = '/index.tsx';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|e2e|bench)\/|^\/src\/(.*\/)?testing\//;

/** NativeWind's compiled stylesheet, with a rule for the class that every screen uses. */
const STYLESHEET_PATTERN = /injectData\)\(\{[^]*"bg-background":\s*\{/;

/** Checks a native release bundle. `sourcePaths` are the `sources` of its source map. */
export function findBundleProblems(code: string, sourcePaths: string[]): string[] {
  const problems = sourcePaths
    .filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `The bundle contains ${sourcePath}.`);
  // Without it, the paths have another root and the pattern above could match nothing.
  if (!sourcePaths.includes(ENTRY_PATH)) problems.push(`The source map lacks ${ENTRY_PATH}.`);
  if (!STYLESHEET_PATTERN.test(code)) problems.push("The bundle lacks NativeWind's styles.");
  return problems;
}
