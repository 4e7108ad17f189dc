import { t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CallButton, Notice, Page, TextField } from '@/components';
import { useCallForm } from '@/src/hooks/useCallForm';
import { openInvite } from '@/src/hooks/useInvite';
import { useSession, useSessionState } from '@/src/hooks/useSession';
import { useSignOut } from '@/src/hooks/useSignOut';
import { addressInput } from '@/src/services/address';
import { Mark } from './Mark';
import { PlainHttpNotice } from './PlainHttpNotice';

/** Opened from Sign in and from Settings. It is the first screen of a phone that knows no server. */
export function ServerAddress(): ReactNode {
  const isFirst = !useNavigation().canGoBack();
  const session = useSession();
  const signOut = useSignOut();
  const { address: present, me } = useSessionState((state) => state);
  const form = useCallForm({ address: present }, addressInput, async ({ address }, leave, typed) => {
    if (openInvite(typed.address)) return;
    if (me && address !== present) return signOut(address);
    await session.setAddress(address);
    if (!isFirst) leave();
  });
  return (
    <Page
      title={isFirst ? undefined : t('Server')}
      centred={isFirst}
      footer={<CallButton label={isFirst ? t('Continue') : t('Save')} form={form} />}
    >
      {isFirst && <Mark />}
      <TextField
        pill={!me}
        kind="url"
        label={t('Server address')}
        placeholder="dairy.example.com"
        help={t('Where your dairy’s records are kept. The owner can tell you. You can also paste an invite’s link.')}
        returnKeyType="go"
        {...form.field('address')}
        onSubmit={form.submit}
      />
      <PlainHttpNotice address={addressInput.safeParse(form.values).data?.address} />
      <Notice text={me && t('Your account belongs to this server, so changing the address signs you out.')} />
    </Page>
  );
}
