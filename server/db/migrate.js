import path from 'node:path';
import { runner } from 'node-pg-migrate';

export const MIGRATIONS = path.join(import.meta.dirname, 'migrations');

/** Of two servers that start together, one migrates while the other waits. */
export const migrate = (db) =>
  db.withClient((dbClient) =>
    runner({
      dbClient,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => {},
    }),
  );
