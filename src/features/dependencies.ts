import type {ApiClient} from '../api/client';
import type {RemoteServices} from '../api/remoteServices';
import type {DeviceCapabilities} from '../platform/capabilities';
import type {Connectivity} from '../platform/connectivity';
import type {DeviceLocale} from '../platform/deviceLocale';
import type {SqliteDriver} from '../platform/sqlite';
import type {TokenStorage} from '../platform/tokenStorage';

/** What an entry point passes to `App`: native adapters on the phone, stand-ins in the preview and in tests. */
export interface Dependencies {
  apiUrl: string;
  sqlite: SqliteDriver;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  deviceLocale: DeviceLocale;
  deviceName: string;
  capabilities: DeviceCapabilities;
  createRemoteServices(client: ApiClient): RemoteServices;
}
