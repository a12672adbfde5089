// Every folder's routes.js and jobs.js join the server, its API document and the route tests.
import fs from 'node:fs';
import { completeRoute } from './http/mount.js';

async function gather(name) {
  const files = fs
    .readdirSync(import.meta.dirname)
    .sort()
    .map((area) => new URL(`./${area}/${name}.js`, import.meta.url))
    .filter((file) => fs.existsSync(file));
  const modules = await Promise.all(files.map((file) => import(file.href)));
  return modules.flatMap((module) => module[name]);
}

export const routes = (await gather('routes')).map(completeRoute);
export const jobs = await gather('jobs');
