import { z } from 'zod';

/** The body of every 4xx and 5xx reply. `message` is fit to show as it is. */
export const RefusalBody = z.object({ code: z.string(), message: z.string() });
export type RefusalBody = z.infer<typeof RefusalBody>;

/** The reply to a request that succeeded and has nothing to return. */
export const Done = z.object({ ok: z.literal(true) });
export type Done = z.infer<typeof Done>;
export const DONE: Done = { ok: true };
