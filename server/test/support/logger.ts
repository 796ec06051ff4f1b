import { pino } from 'pino';
import { beforeEach } from 'vitest';

/** The JSON lines that the server has logged during the current test. */
export const logLines: string[] = [];

export const logger = pino(
  { level: 'debug', base: undefined, timestamp: false },
  { write: (line) => logLines.push(line) },
);

beforeEach(() => {
  logLines.length = 0;
});
