import type {ServerRecords} from '../../models';
import {catalogueTables} from './schema/catalogue';
import {ledgerTables} from './schema/ledger';
import {partyTables} from './schema/parties';
import {processingTables} from './schema/processing';
import {purchaseTables} from './schema/purchases';
import {reminderTables} from './schema/reminders';
import {returnTables} from './schema/returns';
import {salesTables} from './schema/sales';
import {shopTables} from './schema/shop';
import {statementTables} from './schema/statements';
import {stockTables} from './schema/stock';
import {stocktakeTables} from './schema/stocktakes';

/** Fails to compile when a table lacks a field of the server's record, or gives it another type. */
type TablesMatchingServer = {
  [Name in Exclude<keyof ServerRecords, 'auditEntry'>]: {
    $inferSelect: Required<NonNullable<ServerRecords[Name]>[number]>;
  };
};

/** The table of every synced entity. */
export const entityTables = {
  ...shopTables,
  ...catalogueTables,
  ...partyTables,
  ...stockTables,
  ...ledgerTables,
  ...salesTables,
  ...returnTables,
  ...purchaseTables,
  ...processingTables,
  ...stocktakeTables,
  ...statementTables,
  ...reminderTables,
} satisfies TablesMatchingServer;

export type EntityName = keyof typeof entityTables;
export type EntityRecord<Name extends EntityName> =
  (typeof entityTables)[Name]['$inferSelect'];
export type NewRecord<Name extends EntityName> = Omit<
  (typeof entityTables)[Name]['$inferInsert'],
  'version'
>;

export const ENTITY_NAMES = Object.keys(entityTables) as EntityName[];
