import { MINUTE } from '#domain/time.js';

export const jobs = [
  {
    name: 'Make this hour’s backup, unless that is done',
    every: 5 * MINUTE,
    when: (settings) => Boolean(settings.BACKUP_DIR),
    run: ({ backups }) => backups.saveAutomatic(),
  },
];
