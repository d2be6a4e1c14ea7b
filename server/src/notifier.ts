import type {Server as HttpServer} from 'node:http';
import {createAdapter} from '@socket.io/postgres-adapter';
import {Server} from 'socket.io';
import type {ServerContext} from './context.js';
import {createFanOutPool} from './database/fanOutPool.js';
import {ApiError} from './errors.js';
import {
  authenticateAccessToken,
  filterActiveDeviceIds,
} from './services/session.service.js';

/** Socket.IO fan-out across server processes. It carries no records, only the event `changes`. */
export interface Notifier {
  attach(httpServer: HttpServer): void;
  /** Tells the shop's devices to pull, except `authorDeviceId`. */
  notifyChanges(shopId: string, authorDeviceId?: string): void;
  /** Disconnects, in every process, the sockets of the device, user or shop with `id`. */
  disconnectSockets(id: string): void;
  /** Disconnects the sockets, and closes the attached HTTP server once its requests finish. */
  close(): Promise<void>;
}

export function createNotifier(
  context: Pick<ServerContext, 'config' | 'database' | 'logger'>,
): Notifier {
  const logError = (error: Error): void =>
    context.logger.warn({err: error}, 'socket fan-out failed');
  const pool = createFanOutPool(context.config.DATABASE_URL, {
    onError: logError,
    onRecovery: () => void resynchronizeSockets().catch(logError),
  });
  const socketServer = new Server({
    adapter: createAdapter(pool, {errorHandler: logError}),
    // Without the polling transport, a load balancer needs no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
  });

  /** Makes up for the revocations and changes that were published while this process was not listening. */
  async function resynchronizeSockets(): Promise<void> {
    socketServer.local.emit('changes');
    const sockets = await socketServer.local.fetchSockets();
    const activeDeviceIds = new Set(
      await filterActiveDeviceIds(
        context.database,
        sockets.map(socket => socket.data.deviceId),
      ),
    );
    sockets
      .filter(socket => !activeDeviceIds.has(socket.data.deviceId))
      .forEach(socket => socket.disconnect(true));
  }

  socketServer.use(async (socket, next) => {
    try {
      const session = await authenticateAccessToken(
        context,
        String(socket.handshake.auth.token),
      );
      socket.data.deviceId = session.deviceId;
      await socket.join([session.shopId, session.userId, session.deviceId]);
      next();
    } catch (error) {
      if (error instanceof ApiError) {
        next(new Error('unauthenticated'));
      } else {
        // A client retries after a closed transport, but not after a refusal.
        context.logger.warn({err: error}, 'socket authentication failed');
        socket.conn.close();
      }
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
    disconnectSockets(id) {
      socketServer.in(id).disconnectSockets(true);
    },
    async close() {
      await socketServer.close();
      await pool.end();
    },
  };
}
