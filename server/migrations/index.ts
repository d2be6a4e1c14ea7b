import {readdir} from 'node:fs/promises';
import type {Knex} from 'knex';

/** Names each migration without its extension, so the TypeScript source and the build share one history. */
export const migrationSource: Knex.MigrationSource<string> = {
  async getMigrations() {
    const fileNames = await readdir(import.meta.dirname);
    return fileNames
      .flatMap(fileName => /^(\d{3}_\w+)\.[jt]s$/.exec(fileName)?.[1] ?? [])
      .sort();
  },
  getMigrationName: name => name,
  getMigration: name => import(new URL(name + '.js', import.meta.url).href),
};
