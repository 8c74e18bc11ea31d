import { getAuth } from 'firebase-admin/auth';
import { onRequest, type HttpsOptions, type Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import {
  endpoints,
  type EndpointName,
  type EndpointRequest,
  type EndpointResponse,
} from '@contracts/endpoints';
import type { ErrorCode, ErrorResponse } from '@contracts/errors';
import { AI_TIMEOUT_MS } from '@contracts/limits';

import { adminApp } from '../firestore/database';
import { ApiError } from './ApiError';
import type { RequestContext } from './RequestContext';

const MAX_REQUEST_BYTE_COUNT = 8 * 1024 * 1024;
/** Longer than the deadline, because the platform's timeout resets the connection. */
const FUNCTION_TIMEOUT_SECONDS = 60;

const HTTP_STATUS_BY_CODE: Record<ErrorCode, number> = {
  unauthenticated: 401,
  accountDeleted: 401,
  invalidRequest: 400,
  requestTooLarge: 413,
  beyondUptoChapter: 400,
  generationFailed: 422,
  providerUnavailable: 503,
  timeout: 504,
  regenerationLimitReached: 429,
  dailyLimitReached: 429,
  bookDeleted: 410,
  internal: 500,
};

/** Any other failure of `verifyIdToken` is an outage, which must not look like a sign-out. */
const REJECTED_TOKEN_CODES: unknown[] = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
];

function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

async function authenticateRequest(request: Request): Promise<string> {
  const idToken = request.get('Authorization')?.match(/^Bearer (\S+)$/)?.[1];
  if (!idToken) throw new ApiError('unauthenticated', 'Authorization header has no bearer token.');
  try {
    const shouldCheckRevocation = true;
    return (await getAuth(adminApp).verifyIdToken(idToken, shouldCheckRevocation)).uid;
  } catch (error) {
    if (getErrorCode(error) === 'auth/user-not-found') {
      throw new ApiError('accountDeleted', 'The user is deleted.');
    }
    if (!REJECTED_TOKEN_CODES.includes(getErrorCode(error))) throw error;
    throw new ApiError('unauthenticated', `ID token rejected: ${getErrorCode(error)}.`);
  }
}

function parseRequest<Name extends EndpointName>(name: Name, request: Request) {
  if (request.method !== 'POST') {
    throw new ApiError('invalidRequest', `Expected POST, received ${request.method}.`);
  }
  if (request.rawBody?.length > MAX_REQUEST_BYTE_COUNT) {
    throw new ApiError('requestTooLarge', `Body exceeds ${MAX_REQUEST_BYTE_COUNT} bytes.`);
  }
  const result = endpoints[name].request.safeParse(request.body);
  if (!result.success) {
    const issues = result.error.issues.slice(0, 5);
    const details = issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
    throw new ApiError('invalidRequest', details.join('; '));
  }
  return result.data as EndpointRequest<Name>;
}

/** Leaves out the error's message, which can quote the data that caused it. */
function logUnexpectedError(name: EndpointName, error: unknown): void {
  const details = error instanceof Error && {
    errorName: error.name,
    errorCode: getErrorCode(error),
    stackFrames: error.stack?.replace(error.message, ''),
  };
  logger.error(`${name} failed unexpectedly.`, details);
}

/** An HTTPS function that authenticates and validates a request before `handler` receives it. */
export function createEndpoint<Name extends EndpointName>(
  name: Name,
  handler: (
    request: EndpointRequest<Name>,
    context: RequestContext,
  ) => Promise<EndpointResponse<Name>>,
  options: HttpsOptions = {},
) {
  // Any origin may call: authority comes from the bearer token, never from a cookie.
  const httpsOptions = { cors: true, timeoutSeconds: FUNCTION_TIMEOUT_SECONDS, ...options };

  return onRequest(httpsOptions, async (request, response) => {
    const now = Date.now();
    try {
      const userId = await authenticateRequest(request);
      const context = { userId, now, deadline: now + AI_TIMEOUT_MS };
      response.json(await handler(parseRequest(name, request), context));
    } catch (error) {
      const isExpected = error instanceof ApiError;
      const { code, message } = isExpected ? error : new ApiError('internal', 'Internal error.');
      if (isExpected) logger.warn(`${name} failed with ${code}: ${message}`);
      else logUnexpectedError(name, error);
      const body: ErrorResponse = { error: { code, message } };
      response.status(HTTP_STATUS_BY_CODE[code]).json(body);
    }
  });
}
