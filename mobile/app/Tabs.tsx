import { msg, t, type Role } from '@dairy/domain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components';
import { Shielded } from '@/components/TapShield';
import { typeface } from '@/constants/tokens';
import { useLanguage } from '@/src/language';
import { usePalette } from '@/src/theme';
import type { ScreenName, ScreenParams } from './params';
import { screens } from './screens';

interface TabSpec {
  name: string;
  home: ScreenName;
  icons: [idle: IconName, active: IconName];
}

const collection: TabSpec = { name: msg('Collection'), home: 'CollectionHome', icons: ['water-outline', 'water'] };

const TABS_BY_ROLE: Record<Exclude<Role, 'delivery'>, TabSpec[]> = {
  owner: [
    { name: msg('Dashboard'), home: 'DashboardHome', icons: ['view-dashboard-outline', 'view-dashboard'] },
    collection,
    { name: msg('Sales'), home: 'SalesHome', icons: ['cart-outline', 'cart'] },
    { name: msg('Stock'), home: 'StockHome', icons: ['package-variant', 'package-variant-closed'] },
    { name: msg('More'), home: 'MoreHome', icons: ['dots-horizontal-circle-outline', 'dots-horizontal-circle'] },
  ],
  operator: [
    collection,
    { name: msg('Suppliers'), home: 'SupplierList', icons: ['account-group-outline', 'account-group'] },
  ],
};

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator<ScreenParams>();

/** Any screen can open in any tab's stack, so that "back" always returns to where the user came from. */
function TabStack({ home }: { home: ScreenName }): ReactNode {
  const language = useLanguage((state) => state.screens);
  return (
    <Stack.Navigator
      initialRouteName={home}
      // Texts are translated as they are drawn, so another language draws every screen afresh.
      screenLayout={({ children }) => <Fragment key={language}>{children}</Fragment>}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name as ScreenName} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

export function Tabs({ role }: { role: Role }): ReactNode {
  const palette = usePalette();
  useLanguage((state) => state.screens);
  const insets = useSafeAreaInsets();
  // A browser tells of its keyboard only by shrinking, and the counter needs the tab bar's room then.
  const isShort = useWindowDimensions().height < 420;
  if (role === 'delivery') return <TabStack home="MyRoute" />;
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        freezeOnBlur: true,
        // A second tap on a tab would close every screen that is open in it.
        tabBarButton: ({ href, ...button }) => <Shielded {...button} />,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: palette.text,
        tabBarInactiveTintColor: palette.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: typeface.regular,
          fontSize: 11,
          lineHeight: 16,
          // The label may use its tab's padding, or a narrow phone cuts "Dashboard" short.
          marginHorizontal: -5,
          maxWidth: 80,
        },
        tabBarStyle: {
          height: 58 + insets.bottom,
          borderTopColor: palette.hairline,
          elevation: 0,
          display: isShort && getFocusedRouteNameFromRoute(route) === 'EntryForm' ? 'none' : 'flex',
        },
      })}
    >
      {TABS_BY_ROLE[role].map(({ name, home, icons }) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            tabBarLabel: t(name),
            tabBarAccessibilityLabel: t(name),
            tabBarIcon: ({ focused, color }) => <Icon name={icons[focused ? 1 : 0]} size={26} color={color} />,
          }}
        >
          {() => <TabStack home={home} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
