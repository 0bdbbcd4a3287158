import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApp, type RecordedRequest } from './create-app';
import { matchesRoute, NO_FAULTS, type FaultMode, type RouteFault } from './faults';
import { createInitialState } from './fixtures/initial-state';
import { findOpenSubmission, getUserByHandle } from './queries';
import { createSession, type EmailCodeListener } from './routes/auth';

type FakeApiOptions = { port: number; host?: string; onEmailCode?: EmailCodeListener };
type FaultOptions = Partial<Pick<RouteFault, 'count' | 'skipCount'>>;

export type FakeApi = Awaited<ReturnType<typeof startFakeApi>>;

/** Port 0 selects a free port. `state`, `requests` and `faults` keep their identity on `reset()`. */
export async function startFakeApi({ port, host = '127.0.0.1', onEmailCode }: FakeApiOptions) {
  const state = createInitialState();
  const requests: RecordedRequest[] = [];
  const faults = { ...NO_FAULTS };
  const routeFaults = new Set<RouteFault>();
  const server = createApp({ state, requests, faults, routeFaults, onEmailCode }).listen(
    port,
    host,
  );
  await once(server, 'listening');

  /** Applies `mode` to `route`, such as `POST /submissions/:id/votes`. Returns the clear function. */
  function failRoute(route: string, mode: FaultMode, options: FaultOptions = {}): () => void {
    let resolveCleared: () => void;
    const cleared = new Promise<void>((resolve) => (resolveCleared = resolve));
    const fault = { route, mode, cleared, count: Infinity, skipCount: 0, ...options };
    routeFaults.add(fault);
    return () => {
      routeFaults.delete(fault);
      resolveCleared();
    };
  }

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    state,
    requests,
    faults,
    failRoute,
    failRouteOnce: (route: string, mode: FaultMode) => failRoute(route, mode, { count: 1 }),
    getRequests: (route: string) => requests.filter((request) => matchesRoute(route, request)),
    getUserByHandle: (handle: string) => getUserByHandle(state, handle),
    createSession: (handle: string) => createSession(state, getUserByHandle(state, handle)),

    /** Returns the user's submission to the current challenge. */
    getSubmission(handle: string) {
      const submission = findOpenSubmission(state, getUserByHandle(state, handle).id);
      if (!submission)
        throw new Error(`User "${handle}" has no submission to the current challenge`);
      return submission;
    },

    reset() {
      server.closeAllConnections();
      Object.assign(state, createInitialState());
      Object.assign(faults, NO_FAULTS);
      routeFaults.clear();
      requests.length = 0;
    },

    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
