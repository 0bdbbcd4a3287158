import { act, screen } from '@testing-library/react-native';
import { httpClient } from '@/shared/api/http-client';
import { matchesRoute, type FaultMode } from '../../dev/fake-api/faults';
import { findEnabledButton, pressButton } from './steps';
import { api, services } from './test-app';

export const REQUEST_FAULTS = ['offline', 'timeout', 'serverError'] as const;
export const WRITE_FAULTS = [...REQUEST_FAULTS, 'lostResponse'] as const;
export const FAILURE_MESSAGE = /You’re offline\. Check|connection dropped|went wrong on our side/;

const SHORT_TIMEOUT_MS = 20;

/**
 * Diverts the request to a path that never answers. A fault on `route` itself would hit the retry
 * whenever the timeout fired before the first request had arrived.
 */
function timeOutNextRequest(route: string) {
  const interceptorId = httpClient.interceptors.request.use((config) => {
    const method = config.method.toUpperCase();
    if (!matchesRoute(route, { method, path: config.url })) return config;
    httpClient.interceptors.request.eject(interceptorId);
    api.failRoute(`${method} /unanswered`, 'timeout');
    // A request without a timeout keeps none, so that its test fails.
    return { ...config, url: '/unanswered', timeout: Math.min(config.timeout, SHORT_TIMEOUT_MS) };
  });
}

export function failNextRequest(route: string, mode: FaultMode) {
  if (mode === 'timeout') timeOutNextRequest(route);
  else api.failRouteOnce(route, mode);
}

export async function setConnected(isConnected: boolean) {
  api.faults.offline = !isConnected;
  await act(async () => services.controls.setConnected(isConnected));
}

/** Waits for the failure's message, then lets the app notice at once that the server responds. */
export async function recoverFromFailure() {
  await screen.findByText(FAILURE_MESSAGE);
  await setConnected(true);
}

export async function pressAfterReconnect(name: string) {
  await setConnected(true);
  await findEnabledButton(name);
  await pressButton(name);
}

/** Presses the backdrop of the open sheet while its request to `route` is pending. */
export async function confirmAndPressBackdrop(name: string, route: string) {
  const resumeRoute = api.failRoute(route, 'paused');
  await pressButton(name);
  await screen.findByRole('button', { name, busy: true });
  await pressButton('Close');
  resumeRoute();
}
