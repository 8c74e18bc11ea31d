import { computeHash } from './computeHash';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes),
}));

test('matches the SHA-256 test vector for "abc", whose bytes need zero padding', async () => {
  expect(await computeHash(new TextEncoder().encode('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
