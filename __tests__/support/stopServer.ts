import {stopTemporaryServer} from '../../dev/serverProcess';

export default function stopServer() {
  return stopTemporaryServer(globalThis.testServer);
}
