import { startPostgres } from './postgres.js';

export default async function setup(project) {
  const cluster = await startPostgres();
  project.provide('clusterUrl', cluster.url);
  return cluster.stop;
}
