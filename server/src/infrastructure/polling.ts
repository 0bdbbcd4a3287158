import { setTimeout } from 'node:timers/promises';
import type { Logger } from './logger.js';

/**
 * Runs `task` repeatedly, `intervalMs` after each run ends, and logs its failures.
 * The returned function stops the loop and resolves when the current run has ended.
 */
export function startPolling(
  task: (signal: AbortSignal) => Promise<unknown>,
  intervalMs: number,
  logger: Logger,
) {
  const controller = new AbortController();
  const { signal } = controller;

  async function runLoop() {
    while (!signal.aborted) {
      await task(signal).catch((error: unknown) =>
        logger.error({ error }, 'Background task failed'),
      );
      // The timer rejects only on abort, which the loop condition handles.
      await setTimeout(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }
  const loop = runLoop();

  return async function stopPolling() {
    controller.abort();
    await loop;
  };
}
