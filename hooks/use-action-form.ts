import { Refusal } from '@earlybell/domain/refusal';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

interface ActionFormOptions<Typed extends FieldValues, Parsed> {
  schema: z.ZodType<Parsed, Typed>;
  defaultValues?: DefaultValues<NoInfer<Typed>>;
  /** The server's copy, in place of `defaultValues`. Fields that are not being edited follow it. */
  saved?: NoInfer<Typed>;
  action: (values: NoInfer<Parsed>) => Promise<unknown>;
}

export interface ActionForm<Typed extends FieldValues, Parsed = Typed> extends UseFormReturn<
  Typed,
  unknown,
  Parsed
> {
  submit: () => void;
  busy: boolean;
  /** Why the last try failed, when no field of the form is to blame. */
  failure: Error | null;
}

/** A form checked by a contract schema. What the server says of a field shows beside that field. */
export function useActionForm<Typed extends FieldValues, Parsed>({
  schema,
  defaultValues,
  saved,
  action,
}: ActionFormOptions<Typed, Parsed>): ActionForm<Typed, Parsed> {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues,
    values: saved,
    resetOptions: { keepDirtyValues: saved !== undefined },
  });
  const [failure, setFailure] = useState<Error | null>(null);
  const busy = form.formState.isSubmitting;
  const isField = (name: string): name is Path<Typed> => name in form.getValues();

  function showFailure(error: Error): void {
    const blamed = Object.entries((error instanceof Refusal && error.fields) || {});
    for (const [name, message] of blamed) if (isField(name)) form.setError(name, { message });
    if (!blamed.some(([name]) => isField(name))) setFailure(error);
  }

  function submit(): void {
    if (busy) return;
    setFailure(null);
    void form.handleSubmit((values) => action(values).catch(showFailure))();
  }

  return { ...form, submit, busy, failure };
}
