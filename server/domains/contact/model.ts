import { CONTACT_CATEGORIES } from '@kayoeru/contract/contact';
import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../core/columns';
import { userReference } from '../profile/model';

export const contactCategory = pgEnum('contact_category', CONTACT_CATEGORIES);

export const contactMessages = pgTable(
  'contact_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    category: contactCategory().notNull(),
    body: text().notNull(),
    replyEmail: text().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  (message) => [index('contact_messages_user').on(message.userId)],
);
