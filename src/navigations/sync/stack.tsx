import type {SyncRoutes} from '../../../models/navigation/sync';
import {AuditLogScreen} from '../../screens/sync/auditLog.screen';
import {BackupScreen} from '../../screens/sync/backup.screen';
import {RejectedChangesScreen} from '../../screens/sync/rejectedChanges.screen';
import type {StackDefinition} from '../stackDefinition';

export const syncStack: StackDefinition<SyncRoutes> = {
  AuditLog: {component: AuditLogScreen, permission: 'manageShop'},
  RejectedChanges: {component: RejectedChangesScreen},
  Backup: {component: BackupScreen},
};
