import {getResubmissionId} from '../../src/database/outbox';
import {auditEntryTable} from '../../src/database/schema/local';
import {expectToMatchServer, readAllRecords, readOutbox} from '../sync/support';
import {runHistory} from './runHistory';
import {expectCachesToEqualRebuild} from './runRandomActions';
import {listSeeds} from './seeds';

const CONFLICT_CODES = ['conflict', 'feeWrittenOff'];

const getKey = ({entity, id}) => `${entity} ${id}`;

async function expectResultsToMatchLog(owner, entries) {
  const log = await owner.database.read(({db}) =>
    db.select().from(auditEntryTable),
  );
  const loggedStates = new Map(
    log.map(({id, error}) => [id, error ? 'rejected' : 'acknowledged']),
  );
  expect(
    entries.filter(({id, state}) => loggedStates.get(id) !== state),
  ).toEqual([]);
}

/** Every acknowledged record exists, and no other entry or move does, apart from the server's count corrections. */
function expectExactlyAcknowledgedRecords(records, entries) {
  const acknowledgedKeys = new Set(
    entries
      .filter(({state}) => state === 'acknowledged')
      .flatMap(({changes}) => changes.map(getKey)),
  );
  const storedKeys = new Set(
    Object.entries(records).flatMap(([entity, rows]) =>
      rows.map(({id}) => getKey({entity, id})),
    ),
  );
  const correctionIds = records.adjustment
    .filter(({stocktakeId}) => stocktakeId)
    .map(({id}) => id);
  const postingKeys = ['ledgerEntry', 'stockMove'].flatMap(entity =>
    records[entity]
      .filter(({documentId}) => !correctionIds.includes(documentId))
      .map(({id}) => getKey({entity, id})),
  );
  expect([...acknowledgedKeys].filter(key => !storedKeys.has(key))).toEqual([]);
  expect(postingKeys.filter(key => !acknowledgedKeys.has(key))).toEqual([]);
}

/** A mutation may lose to another phone's, depend on a rejected one, or be a retry that a rule refuses. */
function expectOnlyDesignedRejections(entries, retriedEntries) {
  const rejections = [...entries, ...retriedEntries].filter(
    ({state}) => state === 'rejected',
  );
  const rejectedIds = new Set(
    rejections.flatMap(({changes}) => changes.map(({id}) => id)),
  );
  const retryIds = retriedEntries.map(({id}) => getResubmissionId(id));
  const isDesigned = ({id, error}) =>
    CONFLICT_CODES.includes(error.code) ||
    (error.code === 'missingReference' && rejectedIds.has(error.details.id)) ||
    retryIds.includes(id);
  expect(
    rejections
      .filter(entry => !isDesigned(entry))
      .map(({action, error}) => `${action}: ${error.code}: ${error.message}`),
  ).toEqual([]);
}

it.each(listSeeds(3))(
  'three phones on an unreliable network keep the same books, seed %i',
  async seed => {
    const {phones, retriedEntries} = await runHistory(seed);
    const [owner] = phones;
    const entries = (
      await Promise.all(phones.map(phone => readOutbox(phone)))
    ).flat();

    for (const phone of phones) {
      await expectToMatchServer(phone);
      await expectCachesToEqualRebuild(phone);
    }
    await expectResultsToMatchLog(owner, entries);
    expectExactlyAcknowledgedRecords(await readAllRecords(owner), entries);
    expectOnlyDesignedRejections(entries, retriedEntries);
    await Promise.all(phones.map(phone => phone.database.close()));
  },
);
