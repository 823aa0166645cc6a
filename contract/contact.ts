import { z } from 'zod';
import { EmailAddress, type LengthLimit, typedText } from './input';

export const CONTACT_CATEGORIES = ['opinion', 'request', 'bug'] as const;
export const CONTACT_LENGTH: LengthLimit = { min: 1, max: 2000 };

export const ContactMessage = z.object({
  category: z.enum(CONTACT_CATEGORIES),
  body: typedText(CONTACT_LENGTH),
  replyEmail: EmailAddress,
});
export type ContactMessage = z.infer<typeof ContactMessage>;
