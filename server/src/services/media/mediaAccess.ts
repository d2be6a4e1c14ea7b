import {ROLES, type Role} from '../../schemas/enums.js';

export type MediaOperation = 'read' | 'write';
type MediaAccess = Record<MediaOperation, readonly Role[]>;

/** No role writes a signature: only the server stores one. */
const ACCESS_BY_KEY_PREFIX: Record<string, MediaAccess> = {
  'statement-': {read: ['owner', 'sales'], write: ['owner', 'sales']},
  'signature-': {read: ['owner', 'sales'], write: []},
  'supplierStatement-': {read: ['owner'], write: ['owner']},
  'supplierSignature-': {read: ['owner'], write: []},
};
const DEFAULT_ACCESS: MediaAccess = {read: ROLES, write: ['owner']};

export function canAccessMedia(
  role: Role,
  operation: MediaOperation,
  key: string,
): boolean {
  const [, access = DEFAULT_ACCESS] =
    Object.entries(ACCESS_BY_KEY_PREFIX).find(([prefix]) =>
      key.startsWith(prefix),
    ) ?? [];
  return access[operation].includes(role);
}
