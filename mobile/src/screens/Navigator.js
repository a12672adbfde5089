import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import mapValues from 'lodash/mapValues.js';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, useWide } from '@/components';
import { OwnersOnly, ScreenGuard } from '@/components/ScreenGuard';
import { lettering, palette } from '@/components/theme';
import { InView } from '@/hooks/behaviours';
import { navigationRef } from '@/hooks/feedback';
import { useNoticeToasts } from '@/hooks/notices';
import { usePurchaseReport } from '@/hooks/plan';
import { INNER, SIGNED_OUT, TABS } from './routes';

const ScreenStack = createNativeStackNavigator();
const TabBar = createBottomTabNavigator();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.ink,
    background: palette.page,
    border: palette.line,
  },
};

const pathsOf = (routes) => mapValues(routes, 'path');
const linking = {
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(INNER), ...pathsOf(SIGNED_OUT) },
  },
};

const screensOf = ({ Screen }, routes) =>
  Object.entries(routes).map(([name, { load }]) => (
    <Screen key={name} name={name} getComponent={load} />
  ));

const WhileInView = ({ children }) => <InView value={useIsFocused()}>{children}</InView>;
const screenLayout = ({ route, children }) => (
  <WhileInView>
    <ScreenGuard>
      {INNER[route.name]?.owner ? <OwnersOnly>{children}</OwnersOnly> : children}
    </ScreenGuard>
  </WhileInView>
);

const SIDE_RAIL = {
  tabBarPosition: 'left',
  tabBarVariant: 'material',
  tabBarActiveBackgroundColor: palette.inset,
};

function Tabs() {
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();
  useNoticeToasts();
  usePurchaseReport();

  const optionsFor = ({ route }) => ({
    headerShown: false,
    tabBarInactiveTintColor: palette.quiet,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: {
      fontFamily: lettering.strong.fontFamily,
      fontWeight: 'normal',
      fontSize: 12,
      lineHeight: 16,
    },
    ...(wide ? SIDE_RAIL : { tabBarStyle: { height: 60 + bottom, elevation: 0 } }),
    tabBarIcon: ({ focused, color }) => (
      <Icon name={`${TABS[route.name].icon}${focused ? '' : '-outline'}`} size={24} color={color} />
    ),
  });
  return (
    <TabBar.Navigator screenOptions={optionsFor} screenLayout={screenLayout}>
      {screensOf(TabBar, TABS)}
    </TabBar.Navigator>
  );
}

export const Navigator = ({ signedIn, onReady }) => (
  <NavigationContainer
    ref={navigationRef}
    theme={theme}
    linking={linking}
    documentTitle={{ enabled: false }}
    onReady={onReady}
  >
    <ScreenStack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
      {screensOf(ScreenStack, signedIn ? { Tabs: { load: () => Tabs }, ...INNER } : SIGNED_OUT)}
    </ScreenStack.Navigator>
  </NavigationContainer>
);
