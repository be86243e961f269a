import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import Calculator from 'lucide-react-native/icons/calculator';
import Camera from 'lucide-react-native/icons/camera';
import Gauge from 'lucide-react-native/icons/gauge';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Settings from 'lucide-react-native/icons/settings';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconComponent } from '@/components/common/iconTypes';
import { CalcScreen } from '@/screens/calc/CalcScreen';
import { MeasureScreen } from '@/screens/measure/MeasureScreen';
import { PhotoScreen } from '@/screens/photo/PhotoScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SitesScreen } from '@/screens/sites/SitesScreen';
import { colors, fonts, sizes } from '@/theme';

import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

function createTabOptions(Icon: IconComponent): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <Icon size={22} color={color} /> };
}

export function TabNavigator({ initialTab }: { initialTab: keyof TabRoutes }) {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      backBehavior="initialRoute"
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: fonts.semiBold,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 16,
        },
        tabBarStyle: { height: sizes.tabBar + insets.bottom, borderTopColor: colors.border },
      })}
    >
      <Tab.Screen name="Measure" component={MeasureScreen} options={createTabOptions(Gauge)} />
      <Tab.Screen name="Photo" component={PhotoScreen} options={createTabOptions(Camera)} />
      <Tab.Screen name="Calc" component={CalcScreen} options={createTabOptions(Calculator)} />
      <Tab.Screen name="Sites" component={SitesScreen} options={createTabOptions(HardHat)} />
      <Tab.Screen name="Settings" component={SettingsScreen} options={createTabOptions(Settings)} />
    </Tab.Navigator>
  );
}
