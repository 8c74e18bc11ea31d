import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(
  ROOT_DIRECTORY,
  'src/features/settings/licences/generated/licences.json',
);

/** Production dependencies of Expo and React Native that run only on the build machine. */
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime)|@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro(?!-runtime)|plist|prebuild|require-utils|schema-utils)|@grpc\/|@react-native\/(codegen|community-cli|gradle)|@testing-library\/|@types\/|babel-|expo-modules-autolinking|hermes-compiler|lightningcss|metro-(?!runtime)|yargs)/;
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

interface Manifest {
  name: string;
  version: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** `require.resolve` cannot reach the manifest of a package whose `exports` omits it. */
function findPackageDirectory(name: string, dependentDirectory: string): string {
  const directory = path.join(dependentDirectory, 'node_modules', name);
  if (existsSync(directory)) return directory;
  if (dependentDirectory === ROOT_DIRECTORY) throw new Error(`Package ${name} is not installed.`);
  return findPackageDirectory(name, path.dirname(dependentDirectory));
}

function findAppPackageDirectories(): Map<string, string> {
  const directoriesByName = new Map<string, string>();
  const queue = [ROOT_DIRECTORY];
  for (const dependentDirectory of queue) {
    for (const name of Object.keys(readManifest(dependentDirectory).dependencies ?? {})) {
      if (directoriesByName.has(name) || BUILD_TOOL_PATTERN.test(name)) continue;
      const directory = findPackageDirectory(name, dependentDirectory);
      directoriesByName.set(name, directory);
      queue.push(directory);
    }
  }
  return directoriesByName;
}

/** Joins hard-wrapped lines, so that the text fits a phone's width. */
function reflowText(text: string): string {
  const paragraphs = text
    .replace(/^#+ /gm, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function readLicenceText(directory: string, { name, license, author }: Manifest): string {
  const texts = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
    .map((entry) => reflowText(readFileSync(path.join(directory, entry.name), 'utf8')));
  if (texts.length > 0) return texts.join('\n\n');
  const authorName = (typeof author === 'object' ? author.name : author) ?? `the ${name} authors`;
  return `Published by ${authorName} under the ${license} licence.`;
}

const texts: string[] = [];
const packages = [...findAppPackageDirectories()]
  .sort(([first], [second]) => first.replace('@', '').localeCompare(second.replace('@', '')))
  .map(([name, directory]) => {
    const manifest = readManifest(directory);
    const text = readLicenceText(directory, manifest);
    if (!texts.includes(text)) texts.push(text);
    const { version, license = 'See licence' } = manifest;
    return { name, version, licence: license, textIndex: texts.indexOf(text) };
  });

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify({ packages, texts }));
