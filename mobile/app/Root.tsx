import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { IDENTITY_KEY } from '@/src/auth/identity';
import { thisDevice } from '@/src/auth/phone';
import { Session, type Device, type SessionState } from '@/src/auth/session';
import { useDialogs } from '@/src/dialogs';
import { SessionContext } from '@/src/hooks/useSession';
import { onOtherTabWrite } from '@/src/platform/tabs';
import { libraryThemes, useColourMode } from '@/src/theme';
import { AuthStack } from './auth/AuthStack';
import { Workspace } from './Workspace';

/** The screens for a state of the session. While `key` stays the same they stay mounted, with what was typed. */
function stageOf({ phase, address, me, work }: SessionState): { key: string; screens: ReactNode } {
  if (phase === 'ready' && work && me?.business)
    return { key: work.local.scope + work.local.actor.role, screens: <Workspace {...work} business={me.business} /> };
  const first = phase === 'unreadable' ? 'StorageFailed' : me ? 'CreateBusiness' : address ? 'SignIn' : 'ServerAddress';
  return { key: first + me?.user.id, screens: <AuthStack first={first} /> };
}

/** Chooses between signing in and a member's app, from what the phone has stored. */
export function Root({ device }: { device?: Device }): ReactNode {
  const [session] = useState(() => new Session(device ?? thisDevice()));
  const state = useStore(session.state);
  const theme = libraryThemes[useColourMode()].navigation;
  const { key, screens } = stageOf(state);

  useEffect(() => {
    void session.start();
    return onOtherTabWrite((changed) => changed === IDENTITY_KEY && session.start());
  }, [session]);

  // A question put to one user must not be left for the next to answer.
  useEffect(() => () => useDialogs.getState().questions.forEach(({ answer }) => answer(false)), [key]);

  if (state.phase === 'starting') return null;
  return (
    <SessionContext value={session}>
      {/* The container holds the navigation state, so each user gets a new one. */}
      <NavigationContainer key={key} theme={theme} documentTitle={{ enabled: false }}>
        {screens}
      </NavigationContainer>
    </SessionContext>
  );
}
