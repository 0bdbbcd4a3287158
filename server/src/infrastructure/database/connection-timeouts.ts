import { connect } from 'node:net';
import type { ConnectionOptions, Pool } from 'mysql2';
import { getErrorCode } from './errors.js';

export type ConnectionSource = Pick<Pool, 'getConnection' | 'end'>;
type ConnectionCallback = Parameters<Pool['getConnection']>[0];

export class SocketTimeoutError extends Error {}

/**
 * For mysql2's `stream` option. The socket closes after `timeoutMs` without traffic, which fails
 * the statement that waits on it, or removes an idle connection from the pool.
 */
export function createSocketFactory(timeoutMs: number) {
  return ({ config: { host, port = 3306, socketPath } }: { config: ConnectionOptions }) => {
    const socket = socketPath ? connect(socketPath) : connect({ host, port, noDelay: true });
    return socket.setTimeout(timeoutMs, () =>
      socket.destroy(new SocketTimeoutError(`The database sent nothing for ${timeoutMs} ms`)),
    );
  };
}

/**
 * When a connection attempt times out, fails every caller that waits for a connection. The pool
 * alone would give each of them an attempt in turn, so the wait would grow with the queue.
 */
export function shareConnectTimeout(pool: Pool): ConnectionSource {
  const waitingCallbacks = new Set<ConnectionCallback>();
  return {
    end: (callback) => pool.end(callback),
    getConnection(callback) {
      waitingCallbacks.add(callback);
      pool.getConnection((error, connection) => {
        if (!error && !waitingCallbacks.has(callback)) connection.release();

        const recipients = getErrorCode(error) === 'ETIMEDOUT' ? [...waitingCallbacks] : [callback];
        for (const recipient of recipients) {
          if (waitingCallbacks.delete(recipient)) recipient(error, connection);
        }
      });
    },
  };
}
