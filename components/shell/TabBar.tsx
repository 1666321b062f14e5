import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ComponentProps, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph, type GlyphName } from '@/components/kit/Glyph';
import { Layer } from '@/components/kit/Layer';
import { toggleAlbum } from '@/hooks/useAlbum';
import { useColors } from '@/hooks/useColors';
import { gatedScreen } from './WholeDiaryGate';

const BAR_HEIGHT = 56;

function tab(title: string, icon: GlyphName): ComponentProps<typeof Tabs.Screen>['options'] {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Glyph name={icon} size={24} tone={focused ? 'text' : 'muted'} />,
  };
}

/** In a browser the navigator only stacks its tabs, and the keyboard would reach those behind. */
function TabScene({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const isChosen = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return <Layer isShown={isChosen}>{children}</Layer>;
}

export function TabBar(): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenLayout={(scene) => <TabScene routeKey={scene.route.key}>{gatedScreen(scene)}</TabScene>}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: { fontFamily: 'System', fontSize: 11, lineHeight: 14 },
        tabBarStyle: { height: BAR_HEIGHT + bottom, elevation: 0 },
      }}
    >
      <Tabs.Screen
        name="index"
        options={tab('Spending', 'image-multiple')}
        listeners={({ navigation }) => ({ tabPress: () => navigation.isFocused() && toggleAlbum() })}
      />
      <Tabs.Screen name="calendar" options={tab('Calendar', 'calendar-month-outline')} />
      <Tabs.Screen name="dashboard" options={tab('Dashboard', 'chart-donut')} />
      <Tabs.Screen name="recap" options={tab('Recap', 'cards-outline')} />
      <Tabs.Screen name="settings" options={tab('Settings', 'cog-outline')} />
    </Tabs>
  );
}
