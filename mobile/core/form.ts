import { zodResolver } from '@hookform/resolvers/zod';
import { describeIssue } from '@kayoeru/contract/input';
import { type DefaultValues, type FieldValues, type UseFormReturn, useForm } from 'react-hook-form';
import type { ZodType } from 'zod';
import { useLanguage } from './text/texts';

/** A form that is checked by the same schema as the server's route, with errors in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const language = useLanguage();
  return useForm({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, language) }),
  });
}
