import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabRoutes } from './routes';

import { Icon, type IconName } from '@/components/common/Icon';
import { FONT_FAMILIES, SPACING } from '@/config/theme';
import { useTheme } from '@/providers/ThemeProvider';
import { ClientsScreen } from '@/screens/client/ClientsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';

const TAB_BAR_HEIGHT = 62;

const TAB_ICONS: Record<keyof TabRoutes, { active: IconName; inactive: IconName }> = {
  Today: { active: 'paw', inactive: 'paw-outline' },
  Clients: { active: 'people', inactive: 'people-outline' },
  Settings: { active: 'settings', inactive: 'settings-outline' },
};

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const getTitleOptions = (title: string) => ({ title, tabBarAccessibilityLabel: title });

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarIcon: ({ focused, color }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'active' : 'inactive']}
            size={25}
            color={color}
          />
        ),
      })}
    >
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={getTitleOptions(t('today.title'))}
      />
      <Tab.Screen
        name="Clients"
        component={ClientsScreen}
        options={getTitleOptions(t('clients.title'))}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTitleOptions(t('settings.title'))}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: SPACING.xs },
  label: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
});
