import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { parseConfig } from './config';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '1.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: '2.apps.googleusercontent.com',
  EXPO_PUBLIC_FUNCTIONS_BASE_URL: 'https://functions.test',
  EXPO_PUBLIC_CATALOGUE_BASE_URL: 'https://catalogue.test',
  EXPO_PUBLIC_AI_PROVIDER_NAME: 'Example AI',
};

test('accepts a complete configuration', () => {
  expect(parseConfig(VARIABLES)).toEqual(VARIABLES);
});

test.each(Object.keys(VARIABLES))('names %s when it is empty', (name) => {
  expect(() => parseConfig({ ...VARIABLES, [name]: '' })).toThrow(name);
});

test('rejects a functions URL that would send ID tokens unencrypted', () => {
  const variables = { ...VARIABLES, EXPO_PUBLIC_FUNCTIONS_BASE_URL: 'http://functions.test' };

  expect(() => parseConfig(variables)).toThrow('EXPO_PUBLIC_FUNCTIONS_BASE_URL');
});

test('removes the trailing slash of a base URL', () => {
  const variables = { ...VARIABLES, EXPO_PUBLIC_CATALOGUE_BASE_URL: 'https://catalogue.test/' };

  expect(parseConfig(variables).EXPO_PUBLIC_CATALOGUE_BASE_URL).toBe('https://catalogue.test');
});

test('.env.example lists every variable', () => {
  const example = parseEnv(readFileSync('.env.example', 'utf8'));

  expect(Object.keys(example).sort()).toEqual(Object.keys(parseConfig(VARIABLES)).sort());
});
