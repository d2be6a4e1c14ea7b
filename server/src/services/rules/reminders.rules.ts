import type {StagedMutation} from '../sync/stagedMutation.js';
import {type ConsistencyRule, assertConsistent} from './rule.js';

/** A reminder that became `scheduled` again would be e-mailed twice. */
function checkNotRescheduled(staged: StagedMutation): void {
  for (const {before, after} of staged.listUpdated('reminder')) {
    assertConsistent(
      before.state === 'scheduled' || after.state !== 'scheduled',
      `reminder ${after.id} has state ${before.state} and cannot be scheduled again`,
    );
  }
}

export const reminderRules: ConsistencyRule[] = [checkNotRescheduled];
