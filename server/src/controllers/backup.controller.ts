import {type Route, defineRoute} from '../routing/route.js';
import {backupSummarySchema} from '../schemas/backup.js';
import {ROLES} from '../schemas/enums.js';
import {getBackupSummary} from '../services/backup.service.js';

export const backupRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/backup/summary',
    operationId: 'getBackupSummary',
    summary: 'Returns the counts and sums that a phone compares with its own',
    roles: ROLES,
    response: backupSummarySchema,
    handle: ({context, session}) => getBackupSummary(context.database, session),
  }),
];
