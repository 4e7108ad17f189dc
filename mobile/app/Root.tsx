import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { IDENTITY_KEY } from '@/src/auth/identity';
import { isAccepted } from '@/src/auth/inviteLink';
import type { Session, SessionState } from '@/src/auth/session';
import { useDialogs } from '@/src/dialogs';
import { useInstalled } from '@/src/hooks/useInstalled';
import { closeInvite, openInvite, useInvite } from '@/src/hooks/useInvite';
import { SessionContext } from '@/src/hooks/useSession';
import { onLink } from '@/src/platform/links';
import { onOtherTabWrite } from '@/src/platform/tabs';
import { onWake } from '@/src/platform/wake';
import { libraryThemes, useColourMode } from '@/src/theme';
import { AuthStack } from './auth/AuthStack';
import { Workspace } from './Workspace';

/** The screens for a state of the session. While `key` stays the same they stay mounted, with what was typed. */
function stageOf({ phase, address, me, work }: SessionState, isInvited: boolean): { key: string; screens: ReactNode } {
  if (phase === 'ready' && isInvited) return { key: 'invite', screens: <AuthStack first="AcceptInvite" /> };
  if (phase === 'ready' && work && me?.business)
    return { key: work.local.scope + work.local.actor.role, screens: <Workspace {...work} business={me.business} /> };
  const first = phase === 'unreadable' ? 'StorageFailed' : me ? 'CreateBusiness' : address ? 'SignIn' : 'ServerAddress';
  return { key: first + me?.user.id, screens: <AuthStack first={first} /> };
}

/** Chooses between signing in and a member's app, from what the phone has stored. */
export function Root({ session }: { session: Session }): ReactNode {
  const state = useStore(session.state);
  const theme = libraryThemes[useColourMode()].navigation;
  const { invite } = useInvite();
  const hasJoined = !!invite && isAccepted(invite, state.me);
  const { key, screens } = stageOf(state, !!invite && !hasJoined);
  const navigation = useNavigationContainerRef();

  useInstalled(navigation, state.work?.local);
  useEffect(() => onLink(openInvite), []);
  useEffect(() => {
    // They may have been removed and invited again since the phone last heard from the server.
    if (hasJoined) void session.refresh().then(() => isAccepted(invite, session.state.getState().me) && closeInvite());
  }, [hasJoined, invite, session]);

  useEffect(() => onOtherTabWrite((changed) => changed === IDENTITY_KEY && session.start()), [session]);
  useEffect(() => onWake(() => void session.finishSignOuts()), [session]);

  // A question put to one user must not be left for the next to answer.
  useEffect(() => () => useDialogs.getState().questions.forEach(({ answer }) => answer(false)), [key]);

  if (state.phase === 'starting') return null;
  return (
    <SessionContext value={session}>
      {/* The container holds the navigation state, so each user gets a new one. */}
      <NavigationContainer key={key} ref={navigation} theme={theme} documentTitle={{ enabled: false }}>
        {screens}
      </NavigationContainer>
    </SessionContext>
  );
}
