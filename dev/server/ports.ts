export const DEV_PORTS = {
  metro: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  llm: 8788,
  catalogue: 8789,
};

export type Ports = typeof DEV_PORTS;

export const LOOPBACK_HOST = '127.0.0.1';
export const ANY_HOST = '0.0.0.0';
