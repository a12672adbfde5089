// Runs before each test file. Files share a process, so each must leave it as it found it.
import { afterAll, vi } from 'vitest';
import './cheap-passwords.js';
import { stopTestServers } from './server.js';

afterAll(() => {
  vi.restoreAllMocks().useRealTimers();
  return stopTestServers();
});
