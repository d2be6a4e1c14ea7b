// Child process for the app's tests and benchmarks. It reports its address over IPC, and ends with the IPC channel.
import {startTemporaryServer} from './temporaryServer.js';

const server = await startTemporaryServer(JSON.parse(process.argv[2] ?? '{}'));
process.once('disconnect', () => server.close());
process.send?.({
  url: server.url,
  databaseUrl: server.context.config.DATABASE_URL,
});
