import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export type ServerControls = {
  /** Drops open connections and refuses new ones, as in an outage. Idempotent. */
  stop: () => Promise<void>;
  /** Listens again on the same port after `stop`. */
  restart: () => Promise<void>;
};

/** Binds `server` to an ephemeral loopback port. */
export async function listenOnLoopback(server: Server): Promise<ServerControls & { port: number }> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    port,
    async stop() {
      if (!server.listening) return;
      server.close();
      for (const socket of sockets) socket.destroy();
      await once(server, 'close');
    },
    async restart() {
      await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
    },
  };
}
