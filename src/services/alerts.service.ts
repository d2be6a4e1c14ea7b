import {inArray, lt} from 'drizzle-orm';
import {batchStockTable} from '../database/schema/caches';
import {UNACCEPTED_STATES, outboxTable} from '../database/schema/local';
import {type Permission, hasPermission} from '../domain/permissions';
import type {Messages} from '../i18n/messages';
import type {QueryContext} from './context';
import {countSimilarPayments} from './finance/similarPayments.service';
import {countDueReminders} from './reminders/reminder.service';
import {
  countApprovedDrafts,
  countPendingApprovals,
} from './sales/draftList.service';
import {countDisputedStatements} from './statements/statementList.service';

export type AlertKind = keyof Messages['settings']['alerts']['kinds'];

export interface Alert {
  kind: AlertKind;
  count: number;
}

interface AlertSource {
  kind: AlertKind;
  permission?: Permission;
  countRecords(context: QueryContext): Promise<number>;
}

const ALERT_SOURCES: AlertSource[] = [
  {
    kind: 'rejectedChanges',
    countRecords: ({db}) =>
      db.$count(outboxTable, inArray(outboxTable.state, UNACCEPTED_STATES)),
  },
  {
    kind: 'pendingApprovals',
    permission: 'manageCredit',
    countRecords: countPendingApprovals,
  },
  {
    kind: 'approvedDrafts',
    permission: 'sell',
    countRecords: countApprovedDrafts,
  },
  {kind: 'dueReminders', permission: 'sell', countRecords: countDueReminders},
  {
    kind: 'disputedStatements',
    permission: 'sell',
    countRecords: countDisputedStatements,
  },
  {
    kind: 'similarPayments',
    permission: 'manageFinance',
    countRecords: countSimilarPayments,
  },
  {
    kind: 'negativeStock',
    permission: 'manageStock',
    countRecords: ({db}) =>
      db.$count(batchStockTable, lt(batchStockTable.quantity, 0)),
  },
];

/** Counts what needs the user's attention, for the bell. */
export async function listAlerts(context: QueryContext): Promise<Alert[]> {
  const alerts: Alert[] = [];
  for (const {kind, permission, countRecords} of ALERT_SOURCES) {
    if (!permission || hasPermission(context.session.role, permission)) {
      alerts.push({kind, count: await countRecords(context)});
    }
  }
  return alerts.filter(alert => alert.count > 0);
}
