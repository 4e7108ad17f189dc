import { useState } from 'react';
import type { z } from 'zod';
import { useForm, useLeaveGuard, type Form } from './useForm';

export interface CallForm<Values> extends Form<Values> {
  /** The call is under way, whether the button or Enter began it. */
  busy: boolean;
  submit(): Promise<unknown>;
  /** Goes back without asking about what was typed. */
  leave(): void;
}

/** A form that ends in one call to the server, such as signing in. */
export function useCallForm<Values extends object, Input>(
  initial: Values,
  schema: z.ZodType<Input>,
  call: (input: Input, leave: () => void, typed: Values) => Promise<unknown>,
): CallForm<Values> {
  const form = useForm(initial);
  const leave = useLeaveGuard(form.dirty);
  const [busy, setBusy] = useState(false);
  const submit = (): Promise<unknown> =>
    form.send(schema, form.values, (input) => {
      form.setErrors({});
      setBusy(true);
      return call(input, leave, form.values).finally(() => setBusy(false));
    });
  return { ...form, busy, submit, leave };
}
