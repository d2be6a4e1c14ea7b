import {LocalDatabase} from '../../src/database/localDatabase';
import {
  createWorkspace,
  getDatabaseFileName,
} from '../../src/services/workspace';
import {pressLabel, pressText} from '../support/app';

export async function openSetting(name) {
  await pressLabel('More');
  await pressText('Settings');
  await pressText(name);
}

/** While the app is closed, runs `operation` on its database for the user of `session`. */
export async function runOnInstallation({sqlite}, {session}, operation) {
  const database = await LocalDatabase.open(
    await sqlite.openConnection(getDatabaseFileName(session)),
  );
  try {
    return await operation(
      createWorkspace(database, {...session, deviceCode: 'Z9'}, Date.now),
    );
  } finally {
    await database.close();
  }
}
