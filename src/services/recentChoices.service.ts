import {type SQL, sql} from 'drizzle-orm';
import {entityTables} from '../database/entities';
import {type LocalValue, defineLocalValue} from '../database/localState';
import type {CommandContext, QueryContext} from './context';

export type PickableEntity = 'product' | 'customer' | 'supplier';

const MAX_RECENT_CHOICES = 12;

/** The ids that this user picked last, the most recent at the end. */
function getRecentIds(entity: PickableEntity): LocalValue<string[]> {
  return defineLocalValue<string[]>(`recentChoices:${entity}`, []);
}

export async function recordRecentChoice(
  context: CommandContext,
  {entity, id}: {entity: PickableEntity; id: string},
): Promise<void> {
  const recentIds = getRecentIds(entity);
  const otherIds = (await recentIds.read(context)).filter(
    recentId => recentId !== id,
  );
  await recentIds.write(context, [...otherIds, id].slice(-MAX_RECENT_CHOICES));
}

/** Returns the `orderBy` terms that list the recent choices first. */
export async function buildRecentFirstOrder(
  context: QueryContext,
  entity: PickableEntity,
): Promise<SQL[]> {
  const recentIds = await getRecentIds(entity).read(context);
  return [sql`instr(${recentIds.join()}, ${entityTables[entity].id}) desc`];
}
