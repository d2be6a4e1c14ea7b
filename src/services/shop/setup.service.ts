import {type EntityName, entityTables} from '../../database/entities';
import type {QueryContext} from '../context';

export interface SetupProgress {
  hasProduct: boolean;
  hasCustomer: boolean;
  hasOrder: boolean;
}

async function hasRecord(
  {db}: QueryContext,
  entity: EntityName,
): Promise<boolean> {
  const table = entityTables[entity];
  return (await db.select({id: table.id}).from(table).limit(1)).length > 0;
}

export async function getSetupProgress(
  context: QueryContext,
): Promise<SetupProgress> {
  return {
    hasProduct: await hasRecord(context, 'product'),
    hasCustomer: await hasRecord(context, 'customer'),
    hasOrder: await hasRecord(context, 'salesOrder'),
  };
}
