import { delay } from 'es-toolkit/promise';

const RETRY_MS = { first: 1000, longest: 15_000 };

/** Runs a step again and again, more slowly while it fails, until the returned function is called. */
export function repeat(step: (signal: AbortSignal) => Promise<void>, pauseMs: number): () => void {
  const stopper = new AbortController();
  const { signal } = stopper;

  async function run(): Promise<void> {
    for (let failures = 0; !signal.aborted;) {
      failures = await step(signal).then(
        () => 0,
        () => failures + 1,
      );
      const wait = failures === 0 ? pauseMs : Math.min(RETRY_MS.first * 2 ** (failures - 1), RETRY_MS.longest);
      // The wait fails only by being stopped, which ends the loop.
      await delay(wait, { signal }).catch(() => undefined);
    }
  }

  void run();
  return () => stopper.abort();
}
