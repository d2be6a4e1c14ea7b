import type {Role} from './enums';

/** The claims of the access token. */
export interface Session {
  userId: string;
  shopId: string;
  role: Role;
  deviceId: string;
  /** Part of every document number that this device issues. */
  deviceCode: string;
}
