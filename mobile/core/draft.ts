import { useEffect, useEffectEvent } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';
import { useSchemaForm } from './form';

/** A form that starts from a draft and hands back every change, so that closing it loses nothing. */
export function useDraftForm<Input extends FieldValues, Output extends FieldValues>(
  schema: ZodType<Output, Input>,
  draft: NoInfer<DefaultValues<Input>>,
  onChange: (draft: NoInfer<Input>) => void,
): UseFormReturn<Input, unknown, Output> {
  const form = useSchemaForm(schema, draft);
  // The form goes on changing its own object, which the store would freeze.
  const keep = useEffectEvent((values: Input) => onChange({ ...values }));
  useEffect(() => form.subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) }), [form]);
  return form;
}
