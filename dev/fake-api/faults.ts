import { setTimeout as sleep } from 'node:timers/promises';
import type { Request, RequestHandler } from 'express';
import { ProblemError } from './problem';
import type { Schemas } from './state';

export type Faults = { delayMs: number; serverError: boolean; offline: boolean };

export const NO_FAULTS: Faults = { delayMs: 0, serverError: false, offline: false };

/**
 * - `offline` destroys the socket, `serverError` answers 500 and `timeout` never answers.
 * - `lostResponse` runs the handler, then destroys the socket.
 * - `paused` holds the request until the fault is cleared, then runs the handler.
 * - An error code answers with that problem.
 */
export type FaultMode =
  'offline' | 'serverError' | 'timeout' | 'lostResponse' | 'paused' | Schemas['ErrorCode'];

export type RouteFault = {
  route: string;
  mode: FaultMode;
  /** Matching requests that succeed before the fault applies. */
  skipCount: number;
  /** Matching requests that the fault still applies to. */
  count: number;
  cleared: Promise<void>;
};

/** `route` is a method and a path, in which `:name` matches any one segment. */
export function matchesRoute(route: string, request: { method: string; path: string }): boolean {
  const pattern = new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`);
  return pattern.test(`${request.method} ${request.path}`);
}

function consumeRouteFault(routeFaults: Set<RouteFault>, request: Request): RouteFault | undefined {
  const fault = [...routeFaults].find(
    ({ route, count }) => count > 0 && matchesRoute(route, request),
  );
  if (!fault) return undefined;
  if (fault.skipCount > 0) {
    fault.skipCount -= 1;
    return undefined;
  }
  fault.count -= 1;
  return fault;
}

export function injectFaults(faults: Faults, routeFaults: Set<RouteFault>): RequestHandler {
  return async (request, response, next) => {
    const fault = consumeRouteFault(routeFaults, request);
    if (faults.delayMs > 0) await sleep(faults.delayMs, undefined, { ref: false });
    const mode = fault?.mode;
    if (faults.offline || mode === 'offline') return void request.socket.destroy();
    if (faults.serverError || mode === 'serverError') throw new ProblemError('internal_error');
    if (mode === 'timeout') return;

    if (mode === 'lostResponse') response.end = () => response.destroy();
    else if (mode === 'paused') await fault?.cleared;
    else if (mode) throw new ProblemError(mode);
    next();
  };
}
