import { fonts, Icon, useIsTablet, useTheme, type IconName } from '@branchlight/design';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BillingScreen } from '../screens/BillingScreen';
import { ConversationListScreen } from '../screens/ConversationListScreen';
import { MemoryListScreen } from '../screens/MemoryListScreen';
import { PersonaListScreen } from '../screens/PersonaListScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<keyof TabParamList, { focused: IconName; unfocused: IconName }> = {
  Chats: { focused: 'chat', unfocused: 'chat-outline' },
  Personas: { focused: 'account-circle', unfocused: 'account-circle-outline' },
  Memory: { focused: 'bookmark', unfocused: 'bookmark-outline' },
  Billing: { focused: 'wallet', unfocused: 'wallet-outline' },
  Settings: { focused: 'cog', unfocused: 'cog-outline' },
};

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabIcon(routeName: keyof TabParamList, isFocused: boolean): ReactElement {
  const { focused, unfocused } = TAB_ICONS[routeName];
  return isFocused ? (
    <Icon name={focused} size={24} color="accent" />
  ) : (
    <Icon name={unfocused} size={24} color="textSecondary" />
  );
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const isTablet = useIsTablet();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        // The bar's height is fixed, so a scaled label would be clipped on Android.
        tabBarAllowFontScaling: false,
        tabBarIcon: ({ focused }) => renderTabIcon(route.name, focused),
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: [styles.label, isTablet && styles.tabletLabel],
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      })}
    >
      <Tab.Screen name="Chats" component={ConversationListScreen} />
      <Tab.Screen name="Personas" component={PersonaListScreen} />
      <Tab.Screen name="Memory" component={MemoryListScreen} />
      <Tab.Screen name="Billing" component={BillingScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // Overrides the navigator's weight, with which Android would fall back to the system font.
  label: { fontFamily: fonts.medium, fontWeight: undefined, fontSize: 11, lineHeight: 14 },
  tabletLabel: { fontSize: 14, lineHeight: 17 },
});
