import {
  msg,
  problemsByField,
  reasonOf,
  t,
  writeRoutes,
  type BodyOf,
  type Mutation,
  type Refused,
  type ResultOf,
  type Rule,
} from '@dairy/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { useContext, useRef, useState } from 'react';
import type { z } from 'zod';
import { confirm } from '@/src/dialogs';
import type { SaveOptions } from '@/src/offline/localStore';
import { CallFailure } from '@/src/services/transport';
import { useDateCorrection } from './useDateCheck';
import { WorkContext } from './useSession';
import { useUnsavedForm } from './useUnfinished';

type Problems = Record<string, string>;

export interface Form<Values> {
  values: Values;
  /** By field path, such as `litres` or `lines.0.qty`. */
  errors: Problems;
  /** A failure that belongs to no field. Show it above the button. */
  error: string | undefined;
  /** Something was typed that has not been saved. */
  dirty: boolean;
  set(changes: Partial<Values>): void;
  /** Starts afresh from these values. */
  reset(values: Values): void;
  setErrors(errors: Problems): void;
  /** The props of a field. */
  field<Name extends keyof Values & string>(
    name: Name,
  ): { value: Values[Name]; onChange(value: Values[Name]): void; error: string | undefined };
  /** Queues a write. If it is refused or cannot be stored, the form says why, keeps its values, and this gives undefined. */
  save<M extends Mutation>(mutation: M, body: BodyOf<M>, options?: SaveOptions): Promise<ResultOf<M> | undefined>;
  /** The same for a call that needs the network. */
  send<Input, Reply>(
    schema: z.ZodType<Input>,
    input: unknown,
    call: (input: Input) => Promise<Reply>,
  ): Promise<{ reply: Reply } | undefined>;
}

/** A form's values and errors. Fields are checked by the schema that the server uses, and share its field names. */
export function useForm<Values extends object>(initial: Values | (() => Values)): Form<Values> {
  const work = useContext(WorkContext);
  const [{ values, errors, dirty }, setState] = useState(() => ({
    values: typeof initial === 'function' ? initial() : initial,
    errors: {} as Problems,
    dirty: false,
  }));
  // Enter and the button can both submit, in the same instant.
  const submitting = useRef(false);

  // A form that opened while the clock was in doubt took another day for today.
  useDateCorrection((from, to) =>
    setState((state) => ({
      ...state,
      values: mapValues(state.values, (value) => (value === from ? to : value)) as Values,
    })),
  );

  const fieldOf = (path: string): string => path.split('.')[0]!;
  const setErrors = (next: Problems): void => setState((state) => ({ ...state, errors: next }));
  const set = (changes: Partial<Values>): void =>
    setState((state) => ({
      values: { ...state.values, ...changes },
      errors: Object.fromEntries(
        Object.entries(state.errors).filter(([path]) => fieldOf(path) in state.values && !(fieldOf(path) in changes)),
      ),
      dirty: true,
    }));

  async function submit<Input, Result>(
    schema: z.ZodType<Input>,
    input: unknown,
    run: (input: Input) => Promise<{ result: Result } | Pick<Refused, 'error'>>,
  ): Promise<{ reply: Result } | undefined> {
    if (submitting.current) return undefined;
    const parsed = schema.safeParse(input);
    if (!parsed.success) return void setErrors(problemsByField(parsed.error));
    submitting.current = true;
    try {
      const outcome = await run(parsed.data);
      if ('error' in outcome) return void setErrors({ [outcome.error.field ?? '']: reasonOf(outcome.error) });
      setState((state) => ({ ...state, errors: {}, dirty: false }));
      return { reply: outcome.result };
    } finally {
      submitting.current = false;
    }
  }

  return {
    values,
    errors,
    error: Object.entries(errors).find(([path]) => !(fieldOf(path) in values))?.[1],
    dirty,
    set,
    setErrors,
    reset: (next) => setState({ values: next, errors: {}, dirty: false }),
    field: (name) => ({
      value: values[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
      error: errors[name],
    }),
    async save(mutation, body, options) {
      const rule: Rule = writeRoutes[mutation].rule;
      return (await submit(rule.input, body, () => work!.local.save(mutation, body, options)))?.reply;
    },
    send: (schema, input, call) =>
      submit(schema, input, (checked) =>
        call(checked).then(
          (result) => ({ result }),
          (failure: unknown) => ({ error: explainFailure(failure) }),
        ),
      ),
  };
}

/** Why a call that needs the network failed, for `reasonOf` to put into words. */
export function explainFailure(failure: unknown): Refused['error'] {
  if (!(failure instanceof CallFailure))
    return {
      code: 'not_stored',
      message: msg('The phone’s storage is full or failing. Free some space, then try again.'),
    };
  return (
    failure.refused?.error ?? {
      code: failure.kind,
      message:
        failure.kind === 'offline' ? msg('This needs the network. The server cannot be reached.') : failure.message,
    }
  );
}

/** Asks before typed text is lost. It gives the function that leaves without asking, for after a save. */
export function useLeaveGuard(dirty: boolean | (() => boolean), onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const mayLeave = useRef(false);
  const isDirty = (): boolean => (typeof dirty === 'function' ? dirty() : dirty);
  useUnsavedForm(isDirty);
  // Turning the guard on or off draws every navigator again, so a form where that happens often passes a function.
  usePreventRemove(!!dirty, async ({ data }) => {
    const question = {
      title: t('Leave without saving?'),
      message: t('What you typed here will be lost.'),
      confirmLabel: t('Leave'),
      cancelLabel: t('Stay'),
      danger: true,
    };
    if (!mayLeave.current && isDirty()) {
      if (!(await confirm(question))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return () => {
    mayLeave.current = true;
    navigation.goBack();
  };
}
