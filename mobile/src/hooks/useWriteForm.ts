import { fromApi, reasonOf, t, type ApiRow, type BodyOf, type Mutation, type Row, type Table } from '@dairy/domain';
import mapValues from 'lodash/mapValues';
import { useRef, useState } from 'react';
import { confirm, toast, type Question } from '@/src/dialogs';
import { nextId } from '@/src/services/ids';
import { useForm, useLeaveGuard, type Form } from './useForm';
import { useRow, useWriteToFix } from './useRecords';

/** A form opened from "Needs attention" starts from that refused write, and replaces it when saved. */
export interface Fixing {
  fixId?: string;
}

export interface FormTarget extends Fixing {
  /** The record to change. Without one, the form makes a new record. */
  targetId?: string;
  /** The record itself, where it is older than the cache. */
  basis?: ApiRow;
}

export interface WriteForm<Values, Target> extends Form<Values> {
  newId: string;
  targetId: string | undefined;
  /** As it was when the form opened, so its `rev` is the one that the user saw. */
  target: Target | undefined;
  /** Why the write being fixed was refused. */
  refusal: string | undefined;
  /** Saves, says `done` and leaves. False if the write was refused, and the form then says why. */
  finish<M extends Mutation>(mutation: M, body: BodyOf<M>, done: string): Promise<boolean>;
  /** The same for a delete, after asking. */
  remove<M extends Mutation>(
    mutation: M,
    body: BodyOf<M>,
    question: Pick<Question, 'title' | 'message'>,
  ): Promise<void>;
}

/** A screen that makes one write and leaves. Its values share their names with the write's fields. */
export function useWriteForm<T extends Table, Values extends object>(
  table: T,
  asked: FormTarget,
  start: (target: Row<T> | undefined) => Values,
  fromPayload: (values: Values) => Values = (values) => values,
): WriteForm<Values, Row<T>> {
  const [fix] = useState(useWriteToFix(asked.fixId));
  const { targetId, basis } = fix ?? asked;
  const held = useRow(table, targetId);
  const [target] = useState(() => held ?? (basis && fromApi(table, basis)));
  // Writes that wait for a refused one name its id.
  const [newId] = useState(() => String(fix?.payload.id ?? nextId()));
  const form = useForm<Values>(() =>
    fix
      ? fromPayload(
          mapValues(start(target), (value, name) =>
            name in fix.payload ? (fix.payload[name] ?? '') : value,
          ) as Values,
        )
      : start(target),
  );
  const leave = useLeaveGuard(form.dirty);
  const finished = useRef(false);

  const finish: WriteForm<Values, Row<T>>['finish'] = async (mutation, body, done) => {
    // A second tap can arrive while the screen is still leaving.
    if (finished.current) return false;
    // A fix keeps what the form has no field for, such as `archived`.
    const whole = fix?.mutation === mutation ? { ...fix.payload, ...body } : body;
    if (!(await form.save(mutation, whole, { targetId, basis, shown: target, replaces: fix?.id }))) return false;
    finished.current = true;
    toast(done);
    leave();
    return true;
  };

  return {
    ...form,
    newId,
    targetId,
    target,
    refusal: reasonOf(fix?.refusal?.error),
    finish,
    async remove(mutation, body, question) {
      if (await confirm({ ...question, confirmLabel: t('Delete'), danger: true }))
        await finish(mutation, body, t('Deleted'));
    },
  };
}
