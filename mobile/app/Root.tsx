import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { IDENTITY_KEY } from '@/src/auth/identity';
import { thisDevice } from '@/src/auth/phone';
import { Session, type Device } from '@/src/auth/session';
import { SessionContext } from '@/src/hooks/useSession';
import { onOtherTabWrite } from '@/src/platform/tabs';
import { AuthStack } from './auth/AuthStack';
import { Workspace } from './Workspace';

/** Chooses between signing in and a member's app, from what the phone has stored. */
export function Root({ device }: { device?: Device }): ReactNode {
  const [session] = useState(() => new Session(device ?? thisDevice()));
  const { phase, me, work } = useStore(session.state);

  useEffect(() => {
    void session.start();
    return onOtherTabWrite((key) => key === IDENTITY_KEY && session.start());
  }, [session]);

  if (phase === 'starting') return null;
  return (
    <SessionContext value={session}>
      {phase === 'unreadable' ? (
        <AuthStack key="unreadable" first="StorageFailed" />
      ) : work && me?.business ? (
        <Workspace key={work.books.scope + work.books.actor.role} {...work} business={me.business} />
      ) : (
        <AuthStack key={me?.user.id} first={me ? 'CreateBusiness' : 'SignIn'} />
      )}
    </SessionContext>
  );
}
