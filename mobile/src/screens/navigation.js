// What the signed-in and signed-out navigators share.
import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import mapValues from 'lodash/mapValues.js';
import { OwnersOnly, ScreenGuard } from '@/components/ScreenGuard';
import { palette } from '@/components/theme';
import { InView } from '@/hooks/behaviours';
import { navigationRef } from '@/hooks/feedback';

/**
 * @typedef {object} Route
 * @property {() => Function} load Gives the screen. Metro runs its code only when this is called.
 * @property {string} path Its address in a browser.
 * @property {boolean} [owner] Closed to staff.
 */

const ScreenStack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.ink,
    background: palette.page,
    border: palette.line,
  },
};

const Layout = ({ owner, children }) => (
  <InView value={useIsFocused()}>
    <ScreenGuard>{owner ? <OwnersOnly>{children}</OwnersOnly> : children}</ScreenGuard>
  </InView>
);

export const pathsOf = (routes) => mapValues(routes, 'path');

export const screensOf = ({ Screen }, routes) =>
  Object.entries(routes).map(([name, { load, owner }]) => (
    <Screen
      key={name}
      name={name}
      getComponent={load}
      layout={({ children }) => <Layout owner={owner}>{children}</Layout>}
    />
  ));

/** The first route lies under whichever one an address opens. */
export const StackNavigator = ({ routes, paths = pathsOf(routes), onReady }) => (
  <NavigationContainer
    ref={navigationRef}
    theme={theme}
    linking={{
      prefixes: [],
      config: { path: 'app', initialRouteName: Object.keys(routes)[0], screens: paths },
    }}
    documentTitle={{ enabled: false }}
    onReady={onReady}
  >
    <ScreenStack.Navigator screenOptions={{ headerShown: false }}>
      {screensOf(ScreenStack, routes)}
    </ScreenStack.Navigator>
  </NavigationContainer>
);
