import { z } from 'zod';

export const LANGUAGES = ['ja', 'en'] as const;
export const Language = z.enum(LANGUAGES);
export type Language = z.infer<typeof Language>;

/** One thing said in every language that the product speaks. */
export type Localized<Text = string> = Record<Language, Text>;
