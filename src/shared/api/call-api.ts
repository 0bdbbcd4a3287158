import { onlineManager } from '@tanstack/react-query';
import { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { showToast } from '../components/toast';
import { i18n } from '../i18n/i18n';
import { endSession, getSession } from '../session/session-store';
import { toApiError } from './api-error';
import type { paths } from './generated';
import { httpClient } from './http-client';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type JsonContent<Body> = { content: { 'application/json': Body } };

type ResponseBody<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : void;

type RequestOptions<Operation> = {
  path?: Operation extends { parameters: { path: infer Path } } ? Path : never;
  query?: Operation extends { parameters: { query?: infer Query } } ? Query : never;
  body?: Operation extends { requestBody?: JsonContent<infer Body> } ? Body : never;
  /** A multipart body, sent instead of `body`. */
  formData?: FormData;
} & Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress'>;

/**
 * Calls one operation of `openapi.json`, with its parameters and response typed.
 * Rejects with an `ApiError`, or with axios's `CanceledError` when `signal` aborts.
 */
export async function callApi<M extends Method, Route extends keyof paths>(
  method: M,
  route: Route,
  { path, query, body, formData, ...config }: RequestOptions<paths[Route][M]> = {},
): Promise<ResponseBody<paths[Route][M]>> {
  const token = getSession()?.token;
  try {
    const response = await httpClient.request<ResponseBody<paths[Route][M]>>({
      ...config,
      method,
      url: fillPathParameters(route, path ?? {}),
      params: query,
      data: formData ?? body,
      headers: { Authorization: token && `Bearer ${token}` },
    });
    return response.data;
  } catch (error) {
    if (!isAxiosError(error) || isCancel(error)) throw error;
    const apiError = toApiError(error);
    if (apiError.code === 'offline') onlineManager.setOnline(false);
    if (apiError.code === 'session_invalid') endRejectedSession(token);
    throw apiError;
  }
}

function endRejectedSession(rejectedToken: string | undefined) {
  const session = getSession();
  // A late 401 must neither end a newer session nor show a message after a sign-out.
  if (!session || session.token !== rejectedToken) return;
  endSession();
  showToast(i18n.t('errors.session_invalid'));
}

function fillPathParameters(route: string, parameters: object): string {
  return Object.entries(parameters).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(value)),
    route,
  );
}
