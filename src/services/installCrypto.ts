import { getRandomValues } from 'expo-crypto';

// `uuid` reads random bytes from the `crypto` global, which Hermes lacks.
globalThis.crypto ??= { getRandomValues } as Crypto;
