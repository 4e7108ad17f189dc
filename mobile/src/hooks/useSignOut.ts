import { showCount } from '@dairy/domain';
import { confirm, toast } from '@/src/dialogs';
import { countQueue } from '@/src/offline/store/queueAndCache';
import { explainFailure } from './useForm';
import { useSession } from './useSession';

/** Asks, warns of unsent writes, and signs out. With an address, the phone then uses that server. */
export function useSignOut(): (address?: string) => Promise<void> {
  const session = useSession();
  return async (address) => {
    const queue = session.state.getState().work?.local.state.getState();
    const counts = queue && countQueue(queue);
    const unsent = counts ? counts.waiting + counts.needAttention : 0;
    const confirmed = await confirm({
      title: address ? 'Sign out and change server?' : 'Sign out?',
      message: unsent
        ? `${showCount(unsent, 'change has', 'changes have')} not reached the server. Unsent changes stay on this phone, and are sent only when you sign in to ${address ? 'the present server' : 'this phone'} again.`
        : 'You will need the network to sign in again.',
      confirmLabel: unsent ? 'Sign out anyway' : 'Sign out',
      danger: unsent > 0,
    });
    if (confirmed) await session.signOut(address).catch((failure: unknown) => toast(explainFailure(failure).message));
  };
}
