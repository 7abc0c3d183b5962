import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_ICONS } from '@/components/ui/headers';
import { Icon } from '@/components/ui/icon';
import { Space, TextStyles } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useAccount } from '@/hooks/use-services';
import { useWordPreload } from '@/hooks/use-word-preload';
import type { TabParams } from '@/types/navigation';

import { CatalogScreen } from './screens/catalog-screen';
import { LibraryScreen } from './screens/library-screen';
import { SettingsScreen } from './screens/settings-screen';
import { WordsScreen } from './screens/words-screen';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 62;

export function TabNavigator() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { mode } = useAccount();
  useWordPreload();
  return (
    <Tabs.Navigator
      initialRouteName={mode === 'guest' ? 'Catalog' : 'Library'}
      backBehavior="initialRoute"
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: palette.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...TextStyles.caption, fontFamily: 'System' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: Space.xs },
        tabBarIcon: ({ focused }) => (
          <Icon name={TAB_ICONS[route.name]} color={focused ? 'accent' : 'textSecondary'} />
        ),
      })}>
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Catalog" component={CatalogScreen} />
      <Tabs.Screen name="Words" component={WordsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
