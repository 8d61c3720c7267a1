import { isErrorCode } from '@lintel/domain';
import {
  type AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  create as createAxiosClient,
  type ResponseType,
} from 'axios';
import { z } from 'zod';

import { ApiError, ConnectionError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
/** For photos and sync pages, which can be large for a slow connection. */
export const TRANSFER_TIMEOUT_MS = 60_000;

const errorBodySchema = z.looseObject({ errorCode: z.string(), message: z.string() });

export type ApiClient = AxiosInstance;

function assertApiResponse(response: AxiosResponse): AxiosResponse {
  // axios leaves a body that is not JSON as a string.
  if (response.status !== 204 && typeof response.data === 'string') {
    throw new ConnectionError(`the ${response.status} response is not JSON`);
  }
  return response;
}

/** A request for bytes gets its error as bytes too. Returns null when they are not JSON. */
function decodeErrorBody(data: unknown, responseType?: ResponseType): unknown {
  if (responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(new Uint8Array(data as ArrayBuffer)));
  } catch {
    return null;
  }
}

function throwRequestError(error: AxiosError): never {
  const body = errorBodySchema.safeParse(decodeErrorBody(error.response?.data, error.config?.responseType)).data;
  if (!error.response || !body) throw new ConnectionError(error.message);
  // A newer server can use a code that this version of the app does not know.
  const errorCode = isErrorCode(body.errorCode) ? body.errorCode : 'invalid_request';
  throw new ApiError(error.response.status, { ...body, errorCode });
}

/** Requests reject with an `ApiError` or a `ConnectionError`. `signal` cancels all of them. */
export function createApiClient(baseURL: string, token?: string, signal?: AbortSignal): ApiClient {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client = createAxiosClient({ baseURL, headers, signal, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.response.use(assertApiResponse, throwRequestError);
  return client;
}
