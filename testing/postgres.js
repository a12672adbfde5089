import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findPostgres } from '../scripts/programs.js';
import { freePort, scratchFolder } from './scratch.js';

const exec = promisify(execFile);

/** A private PostgreSQL cluster. Only benchmarks need it to wait for the disk. */
export async function startPostgres({ durable = false } = {}) {
  const folder = scratchFolder();
  const port = await freePort();
  const user = {};
  if (process.getuid?.() === 0) {
    // PostgreSQL refuses to run as root.
    user.uid = Number((await exec('id', ['-u', 'nobody'])).stdout);
    fs.chownSync(folder, user.uid, 0);
  }
  const run = (name, ...args) =>
    exec(path.join(findPostgres(), name), ['-D', 'data', ...args], { cwd: folder, ...user });
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=200 -c fsync=${durable}`;
  const start = () => run('pg_ctl', '-l', 'log', '-o', options, 'start');
  const crash = () => run('pg_ctl', '-m', 'immediate', 'stop');

  await run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}`,
    restart: () => crash().then(start),
    stop: crash,
  };
}

export async function createDatabase(clusterUrl) {
  const name = `db_${randomUUID().slice(0, 8)}`;
  const client = new pg.Client(`${clusterUrl}/postgres`);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return `${clusterUrl}/${name}`;
}
