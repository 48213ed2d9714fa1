import axios, {type AxiosInstance, type AxiosResponse} from 'axios';

import {getLanguage} from '@/i18n';

import {type ApiError, createNetworkError, isRecord} from './errors';

const REQUEST_TIMEOUT_MS = 12_000;
const UPLOAD_TIMEOUT_MS = 60_000;

export interface ApiRequest {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
  timeoutMs?: number;
}

export type ApiResult<Data = unknown> =
  {data: Data; error?: undefined} | {data?: undefined; error: ApiError};

interface RequestOptions {
  accessToken?: string;
  signal?: AbortSignal;
}

export function createHttpClient(baseURL: string): AxiosInstance {
  return axios.create({
    baseURL,
    validateStatus: null,
    paramsSerializer: {indexes: null},
  });
}

/**
 * A response that is not in the API's format comes from a proxy or from the sign-in page of a
 * Wi-Fi network, whatever its status, so it is a network error.
 */
function parseResponse<Data>({status, data}: AxiosResponse): ApiResult<Data> {
  if (status === 204) {
    return {data: null as Data};
  }
  if (!isRecord(data)) {
    return {error: createNetworkError()};
  }
  if (status < 300) {
    return {data: data as Data};
  }
  const {error: code, message, details} = data;
  if (typeof code !== 'string' || typeof message !== 'string') {
    return {error: createNetworkError()};
  }
  return {error: {status, code, message, ...(isRecord(details) && {details})}};
}

/** Sends `request` once. Refusals and network failures are returned, not thrown. */
export async function sendRequest<Data = unknown>(
  httpClient: AxiosInstance,
  {url, method = 'GET', params, body, timeoutMs}: ApiRequest,
  {accessToken, signal}: RequestOptions = {},
): Promise<ApiResult<Data>> {
  const isUpload = body instanceof FormData;
  try {
    const response = await httpClient.request({
      url,
      method,
      params,
      data: body,
      signal,
      timeout: timeoutMs ?? (isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
      headers: {
        'Accept-Language': getLanguage(),
        ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
        ...(isUpload && {'Content-Type': 'multipart/form-data'}),
      },
    });
    return parseResponse(response);
  } catch (error) {
    if (axios.isAxiosError(error)) {
      return {error: createNetworkError()};
    }
    throw error;
  }
}
