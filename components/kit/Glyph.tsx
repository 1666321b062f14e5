import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import type { Colors } from '@/lib/look/colors';

export type GlyphName = ComponentProps<typeof MaterialCommunityIcons>['name'];

type Props = { name: GlyphName; size?: number; tone?: keyof Colors };

/** An icon that keeps its room while the font loads, and stays out of accessible names. */
export function Glyph({ name, size = 22, tone = 'text' }: Props): ReactNode {
  const color = useColors()[tone];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons name={name} size={size} color={color} />
    </View>
  );
}
