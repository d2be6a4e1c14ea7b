import {ApiError} from '../../errors.js';
import type {RecordUpdate, StagedMutation} from '../sync/stagedMutation.js';
import {type ConsistencyRule, assertConsistent} from './rule.js';

async function checkNewStatements(staged: StagedMutation): Promise<void> {
  for (const statement of staged.listCreated('statement')) {
    const {id, partyType, partyId, fromDate, toDate} = statement;
    assertConsistent(
      fromDate <= toDate,
      `statement ${id} has fromDate ${fromDate} after toDate ${toDate}`,
    );
    if (!(await staged.findRecord(partyType, partyId))) {
      throw new ApiError(
        'missingReference',
        `${partyType} ${partyId} of statement ${id} does not exist`,
        {entity: partyType, id: partyId},
      );
    }
  }
}

/** A frozen statement takes one PDF, whose key names the version that it shows. */
function isPermittedUpdate(
  {before, after}: RecordUpdate<'statement'>,
  version: string | null,
): boolean {
  if (after.pdfKey === before.pdfKey) {
    return !(before.frozenContent && after.archived);
  }
  return Boolean(
    before.frozenContent &&
    !after.archived &&
    !before.pdfKey &&
    after.pdfKey?.includes(`-${version}-`),
  );
}

function checkFrozenStatements(staged: StagedMutation): void {
  for (const update of staged.listUpdated('statement')) {
    const {id, signState} = update.before;
    const version = staged.getRecord('statement', id)?.version ?? null;
    if (!isPermittedUpdate(update, version)) {
      throw new ApiError(
        'conflict',
        `statement ${id} has signState ${signState} and refuses this change of ${update.changedFields.join(', ')}`,
        {entity: 'statement', id, version},
      );
    }
  }
}

export const statementRules: ConsistencyRule[] = [
  checkNewStatements,
  checkFrozenStatements,
];
