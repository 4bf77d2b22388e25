import { Tabs } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { FIXED_AREA_MAX_FONT_SCALE, LARGE_TARGET_SIZE } from '@/theme';

const TABS = [
  { name: 'index', title: 'Home', icon: House },
  { name: 'history', title: 'History', icon: History },
  { name: 'statistics', title: 'Statistics', icon: ChartColumn },
  { name: 'settings', title: 'Settings', icon: Settings },
];

export default function TabsLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: LARGE_TARGET_SIZE + insets.bottom },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} color={focused ? 'accent' : 'neutral'} size="tab" />
            ),
            tabBarLabel: ({ focused }) => (
              <AppText
                variant="micro"
                color={focused ? 'accent' : 'neutral'}
                maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
              >
                {title}
              </AppText>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
