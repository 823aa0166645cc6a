import { z } from 'zod';

// Each message follows the name and the value of the field that breaks the rule.

export const Text = z.string();

export const Count = z
  .string()
  .regex(/^\d{1,9}$/, 'is not a whole number')
  .transform(Number);

/** Seconds from the start of the service day, which may run past 24:00:00. */
export const Seconds = z
  .string()
  .regex(/^\d{1,2}:[0-5]\d(:[0-5]\d)?$/, 'is not a time such as 07:30:00')
  .transform((time) => {
    const [hours, minutes, seconds = 0] = time.split(':');
    return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  });

export const ServiceDay = z
  .string()
  .transform((digits) => digits.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'))
  .pipe(z.iso.date('is not a date such as 20270401'));

export function degrees(most: number): z.ZodType<number, string> {
  return Text.transform(Number).refine((value) => Math.abs(value) <= most, `is not from -${most} to ${most} degrees`);
}

/** An id from another table, read as what it stands for. */
export function reference<Value>(values: ReadonlyMap<string, Value>, table: string): z.ZodType<Value, string> {
  return Text.refine((id) => values.has(id), `is not in ${table}`).transform((id) => values.get(id)!);
}
