import fs from 'node:fs';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { scratchFolder } from '#testing/scratch.js';
import { emptyDatabase } from '#testing/server.js';
import { openDatabase } from './database.js';

afterEach(() => vi.restoreAllMocks());

test('where, as on Windows, a folder cannot be synced, a checkpoint still works', async () => {
  const db = await openDatabase(await emptyDatabase(), console);
  const { fsyncSync } = fs;
  vi.spyOn(process, 'platform', 'get').mockReturnValue('win32');
  const exit = vi.spyOn(process, 'exit').mockImplementation(() => {});
  const fsync = vi.spyOn(fs, 'fsyncSync').mockImplementation((fd) => {
    if (fs.fstatSync(fd).isDirectory()) throw Object.assign(new Error(), { code: 'EPERM' });
    fsyncSync(fd);
  });
  await db.run('checkpoint').finally(db.close);
  expect(fsync).toHaveBeenCalled();
  expect(exit).not.toHaveBeenCalled();
});

test('where the lock has no build, as on Alpine, the start says what to use instead', async () => {
  vi.doMock('fs-native-extensions', () => Promise.reject(new Error('Cannot find addon')));
  onTestFinished(() => vi.doUnmock('fs-native-extensions'));
  await expect(openDatabase({ DATA_DIR: scratchFolder() }, console)).rejects.toThrow(
    /not Alpine.*set DATABASE_URL/,
  );
});
