import { accountInputs } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Button, CallButton, Column, MenuGroup, Notice, Page, TextField } from '@/components';
import { space } from '@/constants/tokens';
import { useCallForm } from '@/src/hooks/useCallForm';
import { useLeftBehind } from '@/src/hooks/useLeftBehind';
import { useSession, useSessionState } from '@/src/hooks/useSession';
import { useSignOut } from '@/src/hooks/useSignOut';
import { LeftBehindNotice } from '../more/sync/LeftBehind';

export function CreateBusiness(): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const signOut = useSignOut();
  const login = useSessionState(({ me }) => me?.user.login);
  const left = useLeftBehind();
  const city = useRef<TextInput>(null);
  const form = useCallForm({ name: '', city: '', milkUnit: 'litre' }, accountInputs.createBusiness, (body) =>
    session.join('/business', body),
  );
  return (
    <Page
      title="Create Business"
      subtitle={login}
      actions={
        <Column style={{ marginRight: space.sm }}>
          <Button variant="link" label="Sign out" onPress={() => signOut()} />
        </Column>
      }
      footer={<CallButton label="Create business" form={form} />}
    >
      <Notice icon="account-off-outline" text={left.wasMember ? 'You were removed from your dairy’s team.' : null} />
      <LeftBehindNotice left={left} />
      <MenuGroup
        items={[
          {
            icon: 'account-key-outline',
            title: 'Join with a code',
            detail: 'If a dairy has invited you',
            onPress: () => navigation.navigate('JoinBusiness'),
          },
        ]}
      />
      <TextField
        label="Business name"
        autoCapitalize="words"
        {...form.field('name')}
        onSubmit={() => city.current?.focus()}
      />
      <TextField
        ref={city}
        label="City"
        autoCapitalize="words"
        returnKeyType="go"
        {...form.field('city')}
        onSubmit={form.submit}
      />
      <TextField label="Milk unit" editable={false} {...form.field('milkUnit')} />
    </Page>
  );
}
