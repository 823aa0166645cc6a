import { configureGlobal } from 'fast-check';

// The same cases on every run. Set SEED to explore others.
configureGlobal({ seed: Number(process.env.SEED ?? 20_270_201) });
