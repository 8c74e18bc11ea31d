import axios, { AxiosError, isAxiosError } from 'axios';

import {
  endpoints,
  type EndpointInput,
  type EndpointName,
  type EndpointResponse,
} from '@contracts/endpoints';
import { errorResponseSchema, type ErrorCode } from '@contracts/errors';
import { AI_TIMEOUT_MS } from '@contracts/limits';

import type { Services } from './services';

export type FunctionErrorCode = ErrorCode | 'offline' | 'cancelled' | 'invalidResponse';

export class FunctionError extends Error {
  readonly code: FunctionErrorCode;

  constructor(code: FunctionErrorCode, message: string) {
    super(message);
    this.name = 'FunctionError';
    this.code = code;
  }
}

export interface FunctionsClient {
  /** Rejects only with a `FunctionError`. */
  callFunction<Name extends EndpointName>(
    name: Name,
    request: EndpointInput<Name>,
    options?: { signal?: AbortSignal },
  ): Promise<EndpointResponse<Name>>;
}

function convertTokenError(error: unknown): FunctionError {
  // Firebase refreshes an expired ID token over the network.
  const isNetworkFailure =
    error instanceof Error && 'code' in error && error.code === 'auth/network-request-failed';
  return new FunctionError(isNetworkFailure ? 'offline' : 'unauthenticated', String(error));
}

function convertHttpError(error: unknown): FunctionError {
  if (!isAxiosError(error)) return new FunctionError('internal', String(error));
  if (error.code === AxiosError.ERR_CANCELED) return new FunctionError('cancelled', error.message);
  if (error.code === AxiosError.ETIMEDOUT) return new FunctionError('timeout', error.message);
  if (!error.response) return new FunctionError('offline', error.message);

  const serverError = errorResponseSchema.safeParse(error.response.data).data?.error;
  return new FunctionError(serverError?.code ?? 'internal', serverError?.message ?? error.message);
}

export function createFunctionsClient(
  { auth, network, functionsBaseUrl }: Pick<Services, 'auth' | 'network' | 'functionsBaseUrl'>,
  userId: string,
): FunctionsClient {
  const httpClient = axios.create({
    baseURL: functionsBaseUrl,
    timeout: AI_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  return {
    async callFunction(name, request, { signal } = {}) {
      if (!network.isOnline()) throw new FunctionError('offline', `${name} needs a connection.`);

      // Parsing also drops every field that the contract does not list.
      const body = endpoints[name].request.safeParse(request);
      if (!body.success) throw new FunctionError('invalidRequest', body.error.message);

      const idToken = await auth.getIdToken(userId).catch((error: unknown) => {
        throw convertTokenError(error);
      });
      const { data } = await httpClient
        .post<unknown>(name, body.data, { signal, headers: { Authorization: `Bearer ${idToken}` } })
        .catch((error: unknown) => {
          throw convertHttpError(error);
        });

      const response = endpoints[name].response.safeParse(data);
      if (!response.success) throw new FunctionError('invalidResponse', response.error.message);
      return response.data as EndpointResponse<typeof name>;
    },
  };
}
