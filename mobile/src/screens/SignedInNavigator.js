import Ionicons from '@expo/vector-icons/Ionicons';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFonts } from 'expo-font';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, useWide } from '@/components';
import { palette } from '@/components/theme';
import { useNoticeToasts } from '@/hooks/notices';
import { usePurchaseReport } from '@/hooks/plan';
import { fonts } from '@/platform/fonts';
import { pathsOf, screensOf, StackNavigator } from './navigation';
import { INNER, TABS } from './routes';

const TabBar = createBottomTabNavigator();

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
    tabBarLabelStyle: { ...fonts.bold, fontSize: 12, lineHeight: 16 },
    ...(wide ? SIDE_RAIL : { tabBarStyle: { height: 60 + bottom, elevation: 0 } }),
    tabBarIcon: ({ focused, color }) => (
      <Icon name={`${TABS[route.name].icon}${focused ? '' : '-outline'}`} size={24} color={color} />
    ),
  });
  return <TabBar.Navigator screenOptions={optionsFor}>{screensOf(TabBar, TABS)}</TabBar.Navigator>;
}

const routes = { Tabs: { load: () => Tabs }, ...INNER };
const paths = { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(INNER) };

export function SignedInNavigator(props) {
  const [iconsLoaded, iconsFailed] = useFonts(Ionicons.font);
  return iconsLoaded || iconsFailed ? <StackNavigator {...{ routes, paths }} {...props} /> : null;
}
