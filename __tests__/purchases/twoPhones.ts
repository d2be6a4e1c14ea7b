import {eq} from 'drizzle-orm';
import {commitMutation} from '../../src/database/commitMutation';
import {getRecord} from '../../src/database/records';
import {outboxTable} from '../../src/database/schema/local';
import {createSecondPhone} from '../support/phones';

/** Syncs `phone`, and removes and returns its rejected mutation, if any. */
export async function takeRejection(phone) {
  await phone.syncAllowingRejections();
  const [rejection] = await phone.database.write(({db}) =>
    db.delete(outboxTable).where(eq(outboxTable.state, 'rejected')).returning(),
  );
  return rejection;
}

async function commitWithCurrentVersions(context, {action, changes}) {
  for (const change of changes) {
    if (change.expectedVersion !== undefined) {
      change.expectedVersion = (
        await getRecord(context, change.entity, change.id)
      ).version;
    }
  }
  await commitMutation(context, action, changes);
}

/**
 * Runs one action on each of two offline phones of `shop`, and syncs them in that order. Returns the second phone,
 * its error, and the function that resends its changes with the current versions and returns the new error.
 */
export async function runConcurrently(
  shop,
  runFirstAction,
  runSecondAction = runFirstAction,
) {
  const phone = await createSecondPhone(shop.phone);
  await runFirstAction(shop);
  await runSecondAction({...shop, phone});
  await shop.phone.syncChanges();
  const rejection = await takeRejection(phone);
  return {
    phone,
    error: rejection?.error,
    async resendChanges() {
      await phone.runCommand(commitWithCurrentVersions, rejection);
      return (await takeRejection(phone))?.error;
    },
  };
}
