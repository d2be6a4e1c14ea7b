import {startTemporaryServer} from '../../dev/serverProcess';

export default async function startServer() {
  globalThis.testServer = await startTemporaryServer();
  process.env.TEST_SERVER_URL = globalThis.testServer.url;
  process.env.TEST_DATABASE_URL = globalThis.testServer.databaseUrl;
}
