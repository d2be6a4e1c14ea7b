import {sql} from 'drizzle-orm';
import {entityTables} from '../../src/database/entities';
import {addDays} from '../../src/domain/dates';

/** Returns a random record of `entity` on `phone` that satisfies `predicate`, or undefined. */
export async function pickRecord(
  phone,
  random,
  entity,
  predicate = () => true,
) {
  const records = await phone.database.read(({db}) =>
    db
      .select()
      .from(entityTables[entity])
      .orderBy(sql`rowid`),
  );
  return random.pickItem(records.filter(predicate));
}

/** Returns today, or one time in four a date of the last 40 days. */
export function pickBusinessDate(phone, random) {
  const dayCount = random.nextFraction() < 0.25 ? random.nextInteger(1, 40) : 0;
  return phone.runQuery(async ({today}) => addDays(today, -dayCount));
}
