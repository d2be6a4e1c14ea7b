import {CACHES, rebuildCaches} from '../../src/database/caches';
import {AppError} from '../../src/domain/errors';
import {ACTIONS} from './actions';

/**
 * Runs `actionCount` random `actions` that the role of `phone` may use. Returns the names of those that did not throw
 * an `AppError`.
 */
export async function runRandomActions(
  phone,
  random,
  actionCount,
  actions = ACTIONS,
) {
  const permittedActions = actions.filter(({roles}) =>
    roles.includes(phone.session.role),
  );
  const completedNames = [];
  for (let index = 0; index < actionCount; index++) {
    const action = random.pickItem(permittedActions);
    try {
      await action?.run(phone, random);
      completedNames.push(action?.name);
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw new Error(`action ${action.name} failed`, {cause: error});
      }
    }
  }
  return completedNames;
}

async function readCacheRows({db}) {
  const rowsByCache = {};
  for (const {name, tables} of CACHES) {
    rowsByCache[name] = [];
    for (const table of tables) {
      const rows = await db.select().from(table);
      rowsByCache[name].push(rows.map(row => JSON.stringify(row)).sort());
    }
  }
  return rowsByCache;
}

export async function expectCachesToEqualRebuild({database}) {
  const incrementalRows = await database.read(readCacheRows);
  await database.write(rebuildCaches);
  expect(incrementalRows).toEqual(await database.read(readCacheRows));
}
