import { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph, type GlyphName } from '@/components/kit/Glyph';
import { useColors } from '@/hooks/useColors';

const BAR_HEIGHT = 56;

function tab(title: string, icon: GlyphName): ComponentProps<typeof Tabs.Screen>['options'] {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Glyph name={icon} size={24} tone={focused ? 'text' : 'muted'} />,
  };
}

export function TabBar(): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: { fontFamily: 'System', fontSize: 11, lineHeight: 14 },
        tabBarStyle: { height: BAR_HEIGHT + bottom, elevation: 0 },
      }}
    >
      <Tabs.Screen name="index" options={tab('Spending', 'image-multiple')} />
      <Tabs.Screen name="settings" options={tab('Settings', 'cog-outline')} />
    </Tabs>
  );
}
