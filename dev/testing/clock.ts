import type { Clock } from '@kayoeru/server/core/clock';

export interface TestClock extends Clock {
  /** Stops the clock at a time. Null lets it follow the real one again. */
  set(time: string | Date | null): void;
}

export function createTestClock(): TestClock {
  let stoppedAt: Date | null = null;
  return {
    now: () => stoppedAt ?? new Date(),
    set: (time) => {
      stoppedAt = time === null ? null : new Date(time);
    },
  };
}
