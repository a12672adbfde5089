import path from 'node:path';
import { listAutomatic } from '../backups/folder.js';
import { databaseFolder } from './folder.js';

/** Whether a statement failed on a corrupt table, a corrupt index or a missing file. */
export const showsDamage = (error) => ['XX001', 'XX002', '58P01'].includes(error.code);

/** Its message gives the command that mends it. */
export class DamagedDatabase extends Error {
  name = 'DamagedDatabase';

  constructor({ DATA_DIR, BACKUP_DIR }, cause) {
    const [newest] = listAutomatic(BACKUP_DIR);
    const advice = newest
      ? 'To set it aside and load the newest backup, run:'
      : `There is no backup in ${BACKUP_DIR}. To set it aside and load one of your own, run:`;
    const command = `boat-tours restore --replace "${newest?.file ?? 'FILE'}"`;
    const folder = path.resolve(databaseFolder(DATA_DIR));
    super(`The database in ${folder} is damaged. ${advice}\n\n  ${command}`, { cause });
  }
}
