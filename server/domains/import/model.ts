import { pgTable, text } from 'drizzle-orm/pg-core';

/**
 * What the last import said of a value that others also write, such as a teacher's capacity. A file
 * that still says the same does not undo their change.
 */
export const importedValues = pgTable('imported_values', {
  /** `table.column:id` */
  cell: text().primaryKey(),
  value: text().notNull(),
});
