// Serves on the local network, and starts Expo so that the app looks for the server there.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startServer } from '#server/app.js';
import { readSettings } from '#server/settings.js';
import { MOBILE, SPAWN_OPTIONS } from './run.js';

const server = await startServer(readSettings({ HOST: '0.0.0.0', ...process.env }));
const { port } = new URL(server.url);
console.log(`Boat Tours is open to this network on port ${port}.`);

const expo = spawn('npx', ['expo', 'start', ...process.argv.slice(2)], {
  ...SPAWN_OPTIONS,
  cwd: MOBILE,
  // Not EXPO_ENV, which would hide the QR code and stop the sign-in that Expo Go may ask for.
  env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: port },
});
// Ctrl+C reaches Expo too, and the server stops after it.
process.on('SIGINT', () => {}).on('SIGTERM', () => expo.kill());
[process.exitCode] = await once(expo, 'exit');
await server.stop();
