import { HOUR } from '#domain/time.js';

export const jobs = [
  {
    name: 'Back up the database',
    every: HOUR,
    when: (settings) => Boolean(settings.BACKUP_DIR),
    run: ({ backups }) => backups.saveAutomatic(),
  },
];
