import type { Log } from './log';

/** Does one piece of work, and says whether there may be more. */
type Step = () => Promise<boolean>;

interface Workers {
  /** Runs the step now, on a period, and whenever the returned function is called. */
  add(name: string, pace: { everyMs: number; concurrency: number }, step: Step): () => void;
  whenIdle(): Promise<void>;
}

/** Background loops that outlive their failures, miss no wake-up, and end with the signal. */
export function createWorkers(log: Log, signal: AbortSignal): Workers {
  const loops = new Set<Promise<void>>();
  const timers: NodeJS.Timeout[] = [];
  signal.addEventListener('abort', () => timers.forEach(clearInterval));

  return {
    add: (name, { everyMs, concurrency }, step) => {
      let running = 0;
      let isWanted = false;

      async function loop(): Promise<void> {
        running += 1;
        while (isWanted && !signal.aborted) {
          isWanted = false;
          const hasMore = await step().catch((error: unknown) => log.error({ err: error, job: name }, 'A job failed'));
          if (hasMore) isWanted = true;
        }
        running -= 1;
      }

      function wake(): void {
        isWanted = true;
        if (running === concurrency) return;
        const started = loop().finally(() => loops.delete(started));
        loops.add(started);
      }

      timers.push(setInterval(wake, everyMs));
      queueMicrotask(wake);
      return wake;
    },
    whenIdle: async () => {
      while (loops.size > 0) await Promise.all(loops);
    },
  };
}
