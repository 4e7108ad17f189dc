import { reasonOf } from '@dairy/domain';
import type { BodyOf, Mutation, ResultOf } from '@dairy/domain';
import { useCallback } from 'react';
import { toast } from '@/src/dialogs';
import type { SaveOptions } from '@/src/offline/localStore';
import { useWork } from './useSession';

export type Write = <M extends Mutation>(
  mutation: M,
  body: BodyOf<M>,
  options?: SaveOptions,
) => Promise<ResultOf<M> | undefined>;

/** Queues a write from a button that has no form. A refusal is shown as a toast, and gives undefined. */
export function useWrite(): Write {
  const { local } = useWork();
  return useCallback<Write>(
    async (mutation, body, options) => {
      const saved = await local.save(mutation, body, options);
      return saved.ok ? saved.result : void toast(reasonOf(saved.error));
    },
    [local],
  );
}
