import { t } from '@dairy/domain';
import type { NavigationContainerRef, NavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { toast } from '@/src/dialogs';
import type { LocalStore } from '@/src/offline/localStore';
import { onBrowserBack } from '@/src/platform/back';
import { keepInstalled, keepStorage, lookForUpdate } from '@/src/platform/install';
import { onWake } from '@/src/platform/wake';
import { useInvite } from './useInvite';
import { dismissOverlay, hasUnfinishedWork } from './useUnfinished';

type Navigation = Pick<NavigationContainerRef<object>, 'isReady' | 'getRootState' | 'canGoBack' | 'goBack'>;

function isOnFirstScreen(state: NavigationState | undefined): boolean {
  if (!state) return true;
  if (state.type === 'stack' && state.index > 0) return false;
  return isOnFirstScreen(state.routes[state.index]?.state as NavigationState | undefined);
}

/** Makes the web app behave as an installed one: its Back button, its updates and its storage. A phone's app needs none of it. */
export function useInstalled(navigation: Navigation, local: LocalStore | undefined): void {
  useEffect(
    () =>
      onBrowserBack(() => {
        if (dismissOverlay()) return true;
        const canGoBack = navigation.isReady() && navigation.canGoBack();
        if (canGoBack) navigation.goBack();
        else toast(t('Press Back again to leave'));
        return canGoBack;
      }),
    [navigation],
  );

  // The Add form is no place for a restart even between two farmers, and an invite's link has left the address bar.
  useEffect(
    () =>
      keepInstalled(
        () =>
          navigation.isReady() &&
          isOnFirstScreen(navigation.getRootState()) &&
          !hasUnfinishedWork() &&
          !useInvite.getState().invite,
      ),
    [navigation],
  );
  useEffect(() => onWake(lookForUpdate), []);

  useEffect(() => {
    if (!local) return;
    keepStorage();
    return local.status.state.subscribe(({ outdated, syncing }, before) => {
      if (outdated === 'app' && before.syncing && !syncing) lookForUpdate();
    });
  }, [local]);
}
