import { reasonOf, t } from '@dairy/domain';
import { confirm, toast } from '@/src/dialogs';
import { countQueue } from '@/src/offline/store/queueAndCache';
import { explainFailure } from './useForm';
import { useSession } from './useSession';

/** Asks, warns of unsent writes and of having no signal, and signs out. With an address, the phone then uses that server. */
export function useSignOut(): (address?: string) => Promise<void> {
  const session = useSession();
  return async (address) => {
    const local = session.state.getState().work?.local;
    const counts = local && countQueue(local.state.getState());
    const count = counts ? counts.waiting + counts.needAttention : 0;
    const isCutOff = !!local?.status.state.getState().problem;
    const warnings = [
      count > 0 &&
        t('{{count}} changes have not reached the server.', {
          count,
          one: '{{count}} change has not reached the server.',
        }),
      count > 0 &&
        (address
          ? t('Unsent changes stay on this phone, and are sent only when you sign in to the present server again.')
          : t('Unsent changes stay on this phone, and are sent only when you sign in to this phone again.')),
      isCutOff && t('The server cannot be reached now.'),
      t('You will need the network to sign in again. Until then, this phone records nothing.'),
    ];
    const danger = count > 0 || isCutOff;
    const confirmed = await confirm({
      title: address ? t('Sign out and change server?') : t('Sign out?'),
      message: warnings.filter(Boolean).join(' '),
      confirmLabel: count > 0 ? t('Sign out anyway') : t('Sign out'),
      danger,
    });
    if (confirmed) await session.signOut(address).catch((failure: unknown) => toast(reasonOf(explainFailure(failure))));
  };
}
