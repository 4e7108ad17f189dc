import { accountInputs, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, CallButton, Column, MenuGroup, Notice, Page, TextField } from '@/components';
import { space } from '@/constants/tokens';
import { useCallForm } from '@/src/hooks/useCallForm';
import { useLeftBehind } from '@/src/hooks/useLeftBehind';
import { useSession, useSessionState } from '@/src/hooks/useSession';
import { useSignOut } from '@/src/hooks/useSignOut';
import { LeftBehindNotice } from '../more/sync/LeftBehind';
import { BusinessFields } from './fields';

export function CreateBusiness(): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const signOut = useSignOut();
  const login = useSessionState(({ me }) => me?.user.login);
  const left = useLeftBehind();
  const form = useCallForm({ name: '', city: '', milkUnit: 'litre' }, accountInputs.createBusiness, (body) =>
    session.join('/business', body),
  );
  return (
    <Page
      title={t('Create Business')}
      subtitle={login}
      actions={
        <Column style={{ marginRight: space.sm }}>
          <Button variant="link" label={t('Sign out')} onPress={() => signOut()} />
        </Column>
      }
      footer={<CallButton label={t('Create business')} form={form} />}
    >
      <Notice
        icon="account-off-outline"
        text={left.wasMember ? t('You were removed from your dairy’s team, or have left it.') : null}
      />
      <LeftBehindNotice left={left} />
      <MenuGroup
        items={[
          {
            icon: 'account-key-outline',
            title: t('Join with a code'),
            detail: t('If a dairy has invited you'),
            onPress: () => navigation.navigate('JoinBusiness'),
          },
        ]}
      />
      <BusinessFields form={form} />
      <TextField label={t('Milk unit')} editable={false} {...form.field('milkUnit')} value={t('litre')} />
    </Page>
  );
}
