import {invitePhone, signUpPhone} from '../../dev/headlessPhone';
import {createNodeSqliteDriver} from '../../dev/nodeSqlite';
import {createRandom} from '../../dev/random';
import {retryRejectedChange} from '../../src/services/audit/rejectedChanges.service';
import {TEST_SERVER_URL, createAccount} from '../support/phones';
import {createDatabaseDirectory, readOutbox, syncPhones} from '../sync/support';
import {dumpShop} from '../sync/shopDump';
import {seedCatalogue} from './actions/catalogue';
import {runRandomActions} from './runRandomActions';
import {UnreliableNetwork} from './unreliableNetwork';

const STEP_COUNT = 150;
const STAFF_ROLES = [
  ['sales', 'plant'],
  ['owner', 'sales'],
  ['owner', 'plant'],
];
/** Spreads the seeds, because small ones start with similar numbers. */
const SEED_MULTIPLIER = 7919;
const HOUR_MS = 3_600_000;
const SHOP = {name: 'Test Fabrics', currency: 'CNY', timeZone: 'Asia/Shanghai'};

function ignoreErrorCode(code) {
  return error => {
    if (error.code !== code) {
      throw error;
    }
  };
}

async function createPhones(random, network, staffRoles, skewsMs) {
  const buildOptions = index => ({
    sqlite: createNodeSqliteDriver(createDatabaseDirectory()),
    getDeviceTime: () => Date.now() + skewsMs[index],
    wrapServer: network.wrapServer,
  });
  const owner = await signUpPhone(
    TEST_SERVER_URL,
    createAccount(),
    SHOP,
    buildOptions(0),
  );
  await seedCatalogue(owner, random);
  await owner.syncChanges();
  const phones = [owner];
  for (const role of staffRoles) {
    phones.push(
      await invitePhone(
        owner,
        role,
        createAccount(role),
        buildOptions(phones.length),
      ),
    );
  }
  return phones;
}

/**
 * Runs a random history on the owner's phone and two staff phones, and then syncs them without network
 * faults. Also returns the rejected entries that were retried, which have left their outboxes.
 */
export async function runHistory(seed) {
  const random = createRandom(seed * SEED_MULTIPLIER);
  const staffRoles = STAFF_ROLES[seed % STAFF_ROLES.length];
  const network = new UnreliableNetwork(random);
  const skewsMs = [0, 0, 0];
  const phones = await createPhones(random, network, staffRoles, skewsMs);
  const retriedEntries = [];
  const restoreInitialDump = await dumpShop(phones[0]);

  const enterRecords = phone =>
    runRandomActions(phone, random, random.nextInteger(1, 4));
  const attemptSync = phone => {
    network.onResponseDelayed = () => enterRecords(phone);
    return phone
      .syncAllowingRejections()
      .catch(ignoreErrorCode('needsNetwork'));
  };
  const skewClock = phone => {
    skewsMs[phones.indexOf(phone)] = random.nextInteger(-72, 72) * HOUR_MS;
  };
  const retryRejections = async phone => {
    for (const entry of await readOutbox(phone, 'rejected')) {
      await phone
        .runCommand(retryRejectedChange, entry.id)
        .then(
          () => retriedEntries.push(entry),
          ignoreErrorCode('notResubmittable'),
        );
    }
  };
  const steps = [
    ...Array(10).fill(enterRecords),
    ...Array(7).fill(attemptSync),
    phone => phone.restartApp(),
    () => network.deliverDelayedRequests(),
    skewClock,
    retryRejections,
  ];

  network.faultRatio = 0.3;
  for (let index = 0; index < STEP_COUNT; index++) {
    await random.pickItem(steps)(random.pickItem(phones));
  }
  network.faultRatio = 0;
  await syncPhones(...phones);
  await network.deliverDelayedRequests();
  await syncPhones(...phones);
  return {phones, retriedEntries, restoreInitialDump};
}
