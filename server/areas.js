// Every routes.js and jobs.js below this folder joins the server, its API document and the route tests.
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { completeRoute } from './http/mount.js';

async function gather(name) {
  const files = fs
    .readdirSync(import.meta.dirname, { recursive: true })
    .filter((file) => path.basename(file) === `${name}.js`)
    .sort()
    .map((file) => pathToFileURL(path.join(import.meta.dirname, file)));
  const modules = await Promise.all(files.map((file) => import(file.href)));
  return modules.flatMap((module) => module[name]);
}

export const routes = (await gather('routes')).map(completeRoute);
export const jobs = await gather('jobs');
