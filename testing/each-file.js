// Runs before each test file. Files share a process, so each must leave it as it found it.
import { afterAll, vi } from 'vitest';
import { PASSWORD_COST } from '#server/accounts/secrets.js';
import { stopTestServers } from './server.js';

// At its real cost, hashing would take a fifth of these tests' time. The browser tests pay it.
PASSWORD_COST.N = 16;

afterAll(() => {
  vi.restoreAllMocks().useRealTimers();
  return stopTestServers();
});
