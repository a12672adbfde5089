import { MINUTE } from '#domain/time.js';

export const jobs = [
  {
    name: 'Make a backup, if one is due',
    every: 5 * MINUTE,
    when: (settings) => Boolean(settings.BACKUP_DIR),
    run: ({ backups }) => backups.saveAutomatic(),
  },
];
