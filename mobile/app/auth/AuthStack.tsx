import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { LeftBehind } from '../more/sync/LeftBehind';
import { AcceptInvite } from './AcceptInvite';
import { CreateBusiness } from './CreateBusiness';
import { JoinBusiness } from './JoinBusiness';
import { ResetPassword } from './ResetPassword';
import { ServerAddress } from './ServerAddress';
import { SignIn } from './SignIn';
import { SignUp } from './SignUp';
import { StorageFailed } from './StorageFailed';

const screens = {
  SignIn,
  SignUp,
  ResetPassword,
  ServerAddress,
  CreateBusiness,
  JoinBusiness,
  AcceptInvite,
  LeftBehind,
  StorageFailed,
};
const Stack = createNativeStackNavigator();

/** The screens of someone who is not working in a business yet. */
export function AuthStack({ first }: { first: keyof typeof screens }): ReactNode {
  return (
    <Stack.Navigator initialRouteName={first} screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
