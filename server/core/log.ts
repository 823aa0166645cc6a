import { type Level, type Logger, destination, pino } from 'pino';

export type Log = Logger;

const STANDARD_ERROR = 2;

export function createLog(level: Level | 'silent'): Log {
  return pino({ level }, destination(STANDARD_ERROR));
}
