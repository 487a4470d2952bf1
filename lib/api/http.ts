import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';

import { services } from '@/lib/services';

import { ApiError, errorFromBody } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;
const HEALTH_TIMEOUT_MS = 6_000;

export type ApiRequest = Pick<
  AxiosRequestConfig,
  'method' | 'url' | 'data' | 'params' | 'signal' | 'timeout' | 'responseType'
> & { headers?: Record<string, string> };

let reportAnswer: (answered: boolean) => void = () => undefined;

/** Tells the listener, after each request, whether our server answered it. */
export function watchAnswers(listener: typeof reportAnswer): void {
  reportAnswer = listener;
}

function refusalOf(failure: unknown): ApiError {
  const body: unknown = isAxiosError(failure) ? failure.response?.data : undefined;
  if (!isAxiosError(failure) || failure.config?.responseType !== 'arraybuffer') return errorFromBody(body);
  try {
    return errorFromBody(JSON.parse(new TextDecoder().decode(failure.response?.data)));
  } catch {
    return new ApiError('unreachable');
  }
}

/** Sends one request as it is, and gives its body or throws an `ApiError`. */
export async function send<Body = unknown>(request: ApiRequest): Promise<Body> {
  try {
    const response = await axios<Body>({
      baseURL: services().apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      ...request,
    });
    reportAnswer(true);
    return response.data;
  } catch (failure) {
    if (isCancel(failure)) throw failure;
    const error = refusalOf(failure);
    reportAnswer(error.code !== 'unreachable' && error.code !== 'unavailable');
    throw error;
  }
}

export function serverIsHealthy(): Promise<boolean> {
  return axios({ baseURL: services().apiUrl, url: '/health', timeout: HEALTH_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
}
