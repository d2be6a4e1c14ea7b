import pg from 'pg';

interface FanOutHandlers {
  onError(error: Error): void;
  /** Called when notifications arrive again after the listening connection was lost. */
  onRecovery(): void;
}

/**
 * Creates the pool for the Socket.IO adapter. The adapter keeps one client checked out for LISTEN and replaces it when
 * it is lost, but neither handles its error nor releases it, which would crash the process or exhaust the pool.
 */
export function createFanOutPool(
  databaseUrl: string,
  {onError, onRecovery}: FanOutHandlers,
): pg.Pool {
  const pool = new pg.Pool({connectionString: databaseUrl, max: 3});
  const checkedOutClients = new Set<pg.PoolClient>();
  let isInterrupted = false;

  pool.on('error', onError);
  pool.on('acquire', client => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', client => {
    client.on('error', onError);
    client.once('end', () => {
      if (checkedOutClients.has(client)) {
        isInterrupted = true;
        client.release(true);
      }
    });
    // The adapter's heartbeat is a notification too, so one arrives even when no shop is active.
    client.once('notification', () => {
      if (isInterrupted) {
        isInterrupted = false;
        onRecovery();
      }
    });
  });
  return pool;
}
