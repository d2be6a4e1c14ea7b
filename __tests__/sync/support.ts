import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {signInPhone} from '../../dev/headlessPhone';
import {toQuantity} from '../../dev/inputs';
import {buildLockedUpdate} from '../../src/database/changes';
import {commitMutation} from '../../src/database/commitMutation';
import {ENTITY_NAMES, entityTables} from '../../src/database/entities';
import {findRecord, getRecord} from '../../src/database/records';
import {outboxTable} from '../../src/database/schema/local';
import {AppError} from '../../src/domain/errors';
import {postReturn} from '../../src/services/returns/postReturn.service';
import {TEST_SERVER_URL} from '../support/phones';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'weftbook-sync-'));
afterAll(() => rmSync(temporaryDirectory, {recursive: true}));

export function createDatabaseDirectory() {
  return mkdtempSync(path.join(temporaryDirectory, 'phone-'));
}

/**
 * Signs the user of `phone` in on another phone. A function in its `interceptors.push` or `interceptors.pull` handles one
 * request, and receives the function that sends it.
 */
export async function createInterceptedPhone(phone, options = {}) {
  await phone.syncAllowingRejections();
  const interceptors = {push: [], pull: []};
  const intercept = (queue, sendRequest) => async request =>
    (queue.shift() ?? passRequest)(() => sendRequest(request));
  const newPhone = await signInPhone(TEST_SERVER_URL, phone.account, {
    ...options,
    wrapServer: server => ({
      ...server,
      pushMutations: intercept(interceptors.push, server.pushMutations),
      pullRecords: intercept(interceptors.pull, server.pullRecords),
    }),
  });
  return Object.assign(newPhone, {interceptors});
}

export function passRequest(sendRequest) {
  return sendRequest();
}

export function dropRequest() {
  throw new AppError('needsNetwork');
}

export async function dropResponse(sendRequest) {
  await sendRequest();
  dropRequest();
}

export function expectSyncToFail(phone, code = 'needsNetwork') {
  return expect(phone.syncAllowingRejections()).rejects.toMatchObject({code});
}

export async function syncPhones(...phones) {
  for (const phone of phones) {
    await phone.syncAllowingRejections();
  }
}

export function commitChanges(phone, changes, action = 'updateCustomer') {
  return phone.runCommand(context => commitMutation(context, action, changes));
}

export function commitLockedUpdate(
  phone,
  entity,
  id,
  fields,
  otherChanges = [],
) {
  return phone.runCommand(async context =>
    commitMutation(context, 'updateCustomer', [
      buildLockedUpdate(entity, await getRecord(context, entity, id), fields),
      ...otherChanges,
    ]),
  );
}

export function readRecord({database}, entity, id) {
  return database.read(reader => findRecord(reader, entity, id));
}

export function readRows({database}, entity) {
  const table = entityTables[entity];
  return database.read(({db}) => db.select().from(table).orderBy(table.id));
}

export async function readAllRecords(phone) {
  const records = {};
  for (const entity of ENTITY_NAMES) {
    records[entity] = await readRows(phone, entity);
  }
  return records;
}

export async function readOutbox({database}, state?) {
  const entries = await database.read(({db}) => db.select().from(outboxTable));
  return entries.filter(entry => !state || entry.state === state);
}

export async function listRejections(phone) {
  const entries = await readOutbox(phone, 'rejected');
  return entries.map(({action, error}) => `${action}: ${error.code}`);
}

/** Compares the records of `phone` with those that a new phone of the same user pulls. */
export async function expectToMatchServer(phone) {
  const newPhone = await signInPhone(TEST_SERVER_URL, phone.account);
  expect(await readAllRecords(phone)).toEqual(await readAllRecords(newPhone));
}

export function updateMember(owner, member, body) {
  return owner.client.requestJson('patch', '/members/{id}', {
    path: {id: member.session.userId},
    body,
  });
}

/** Returns `quantity` metres of the shop's only sales line. */
export async function addSalesReturn(phone, quantity) {
  const [line] = await readRows(phone, 'salesLine');
  await phone.runCommand(postReturn, {
    id: randomUUID(),
    kind: 'sales',
    sourceId: line.orderId,
    refundMethod: 'offset',
    lines: [
      {
        sourceLineId: line.id,
        unit: 'm',
        quantity: toQuantity(quantity),
        rolls: [],
      },
    ],
  });
}
