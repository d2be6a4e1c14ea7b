import axios from 'axios';
import {seedDemoShop} from '../../dev/demo';
import {METRO_URL} from '../../dev/preview/addresses';
import {
  startTemporaryServer,
  stopTemporaryServer,
} from '../../dev/serverProcess';

/** Starts the real server with the demo shop, and builds the preview before any test's timeout runs. */
export default async function startDemoServer() {
  const server = await startTemporaryServer();
  process.env.TEST_SERVER_URL = server.url;
  const [, bundle] = await Promise.all([
    seedDemoShop(server.url),
    axios.get(`${METRO_URL}/dev/preview/index.bundle?platform=web&dev=true`, {
      validateStatus: null,
    }),
  ]);
  if (bundle.status !== 200) {
    throw new Error(
      `Metro could not build the preview: ${bundle.data.message}`,
    );
  }
  return () => stopTemporaryServer(server);
}
