import type {Server as HttpServer} from 'node:http';
import {createAdapter} from '@socket.io/postgres-adapter';
import pg from 'pg';
import {Server} from 'socket.io';
import type {ServerContext} from './context.js';
import {authenticateAccessToken} from './services/session.service.js';

/** Socket.IO fan-out across server processes. It carries no records, only the event `changes`. */
export interface Notifier {
  attach(httpServer: HttpServer): void;
  /** Tells the shop's devices to pull, except `authorDeviceId`. */
  notifyChanges(shopId: string, authorDeviceId?: string): void;
  /** Disconnects the sockets, and closes the attached HTTP server once its requests finish. */
  close(): Promise<void>;
}

export function createNotifier(
  context: Pick<ServerContext, 'config' | 'database' | 'logger'>,
): Notifier {
  const logError = (error: Error): void =>
    context.logger.warn({err: error}, 'socket fan-out failed');
  const pool = new pg.Pool({
    connectionString: context.config.DATABASE_URL,
    max: 3,
  });
  pool.on('error', logError);
  const socketServer = new Server({
    adapter: createAdapter(pool, {errorHandler: logError}),
    // Without the polling transport, a load balancer needs no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
  });

  socketServer.use(async (socket, next) => {
    try {
      const session = await authenticateAccessToken(
        context,
        String(socket.handshake.auth.token),
      );
      await socket.join([session.shopId, session.deviceId]);
      next();
    } catch {
      next(new Error('unauthenticated'));
    }
  });

  return {
    attach(httpServer) {
      socketServer.attach(httpServer);
    },
    notifyChanges(shopId, authorDeviceId) {
      socketServer
        .to(shopId)
        .except(authorDeviceId ?? [])
        .emit('changes');
    },
    async close() {
      await socketServer.close();
      await pool.end();
    },
  };
}
