import { onlineManager } from '@tanstack/react-query';
import { httpClient } from '../api/http-client';
import type { NetworkMonitor } from '../services/types';

const PROBE_INTERVAL_MS = 3_000;

/**
 * Keeps React Query's online state true to whether the server responds. A lost network or an
 * unanswered request turns it off; only a response to the probe turns it back on, because a
 * connected network can still be a captive portal. Returns the function that stops watching.
 */
export function watchConnectivity(network: NetworkMonitor): () => void {
  const controller = new AbortController();

  function probeServer() {
    if (onlineManager.isOnline()) return;
    httpClient
      .get('/health/live', { signal: controller.signal, validateStatus: null })
      .then(() => onlineManager.setOnline(true))
      .catch(() => undefined);
  }

  onlineManager.setOnline(true);
  onlineManager.setEventListener((setOnline) =>
    network.subscribe((isConnected) => (isConnected ? probeServer() : setOnline(false))),
  );
  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);

  return () => {
    clearInterval(probeTimer);
    controller.abort();
  };
}
