import type {LocalDatabase} from '../database/localDatabase';
import {defineLocalValue} from '../database/localState';
import {getRecord} from '../database/records';
import {listReadTables} from '../database/tableAccess';
import type {Reader} from '../database/transaction';
import {getBusinessDate} from '../domain/dates';
import type {Session} from '../domain/session';
import type {Command, Query, QueryContext} from './context';

/** Runs the services for one signed-in user. */
export interface Workspace {
  session: Session;
  database: LocalDatabase;
  /** The device's own clock, in epoch milliseconds. */
  getDeviceTime(): number;
  /** `onSettled` receives the tables on which the result or the error depends. */
  runQuery<Input, Result>(
    query: Query<Input, Result>,
    input: Input,
    onSettled?: (readTables: string[]) => void,
  ): Promise<Result>;
  runCommand<Input, Result>(
    command: Command<Input, Result>,
    input: Input,
  ): Promise<Result>;
}

/** `offsetMs` is the server's time minus the device's. `lastTimestamp` is the `now` of the last command. */
export const clockState = defineLocalValue('clock', {
  offsetMs: 0,
  lastTimestamp: 0,
});

export function getDatabaseFileName({shopId, userId}: Session): string {
  return `shop-${shopId}-${userId}.sqlite`;
}

export function createWorkspace(
  database: LocalDatabase,
  session: Session,
  getDeviceTime: () => number,
): Workspace {
  async function createContext(reader: Reader): Promise<QueryContext> {
    const shop = await getRecord(reader, 'shop', session.shopId);
    const {offsetMs, lastTimestamp} = await clockState.read(reader);
    const correctedTime = getDeviceTime() + offsetMs;
    return {
      ...reader,
      session,
      shop,
      now: Math.max(correctedTime, lastTimestamp + 1),
      today: getBusinessDate(correctedTime, shop.timeZone),
    };
  }

  return {
    session,
    database,
    getDeviceTime,
    runQuery: (query, input, onSettled) =>
      database.read(async reader => {
        const context = await createContext(reader);
        // Every command writes the clock, so reading it is not a dependency.
        reader.executedStatements.clear();
        try {
          return await query(context, input);
        } finally {
          onSettled?.(['shop', ...listReadTables(reader.executedStatements)]);
        }
      }),
    runCommand: (command, input) =>
      database.write(async transaction => {
        const context = await createContext(transaction);
        await clockState.write(transaction, {
          ...(await clockState.read(transaction)),
          lastTimestamp: context.now,
        });
        return command({...context, ...transaction}, input);
      }),
  };
}
