import { t } from '@dairy/domain';
import { confirm } from '@/src/dialogs';
import { useSession } from './useSession';

/** Asks, then gives up the owner's business. False if they keep it. It throws the server's refusal. */
export function useGiveUp(): () => Promise<boolean> {
  const session = useSession();
  return async () => {
    const confirmed = await confirm({
      title: t('Give up {{business}}?', { business: session.state.getState().me?.business?.name ?? '' }),
      message: t('You can be in only one business at a time. A business can be given up only while it has no records.'),
      confirmLabel: t('Give it up'),
      danger: true,
    });
    if (confirmed) await session.giveUp();
    return confirmed;
  };
}
