import type * as v from 'valibot';
import {catalogueEntities} from './catalogue.js';
import {ledgerEntities} from './ledger.js';
import {partyEntities} from './parties.js';
import {processingEntities} from './processing.js';
import {purchaseEntities} from './purchases.js';
import {reminderEntities} from './reminders.js';
import {returnEntities} from './returns.js';
import {salesEntities} from './sales.js';
import {shopEntities} from './shop.js';
import {statementEntities} from './statements.js';
import {stockEntities} from './stock.js';
import {stocktakeEntities} from './stocktakes.js';
import type {EntityDefinition} from './defineEntity.js';

const registry = {
  ...shopEntities,
  ...catalogueEntities,
  ...partyEntities,
  ...stockEntities,
  ...ledgerEntities,
  ...salesEntities,
  ...returnEntities,
  ...purchaseEntities,
  ...processingEntities,
  ...stocktakeEntities,
  ...statementEntities,
  ...reminderEntities,
};

export type EntityName = keyof typeof registry;
export type EntityFields<Name extends EntityName> = v.InferOutput<
  (typeof registry)[Name]['creationSchema']
>;
export type EntityRecord<Name extends EntityName> = EntityFields<Name> & {
  id: string;
};

/** Every synced entity. Its table is its name in snake_case. */
export const entities: Record<EntityName, EntityDefinition> = registry;
export const ENTITY_NAMES = Object.keys(registry) as EntityName[];
