import {
  expectToMatchServer,
  readOutbox,
  readRows,
  syncPhones,
} from '../sync/support';
import {runHistory} from './runHistory';
import {listSeeds} from './seeds';

async function listEntries(phones, state?) {
  return (
    await Promise.all(phones.map(phone => readOutbox(phone, state)))
  ).flat();
}

/** Each round lets the mutations through that waited for another phone's. */
async function syncUntilReplayEnds(phones) {
  let previousCount;
  let deferredCount = Infinity;
  while (deferredCount !== previousCount) {
    previousCount = deferredCount;
    await syncPhones(...phones);
    deferredCount = (await listEntries(phones, 'replaying')).length;
  }
}

it.each(listSeeds(1))(
  'three phones replay a whole history to a restored server, seed %i',
  async seed => {
    const {phones, restoreInitialDump} = await runHistory(seed);
    const [owner] = phones;
    const acknowledgedIds = (await listEntries(phones, 'acknowledged')).map(
      ({id}) => id,
    );
    const expectedLedger = await readRows(owner, 'ledgerEntry');

    await restoreInitialDump();
    await syncUntilReplayEnds(phones);

    const lostEntries = (await listEntries(phones)).filter(
      ({id, state}) => acknowledgedIds.includes(id) && state !== 'acknowledged',
    );
    expect(
      lostEntries.map(
        ({action, state, error}) => `${action}: ${state}: ${error?.message}`,
      ),
    ).toEqual([]);
    expect(await readRows(owner, 'ledgerEntry')).toEqual(expectedLedger);
    await expectToMatchServer(owner);
  },
);
