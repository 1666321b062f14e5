import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { RoundButton } from '@/components/kit/RoundButton';
import { openEntry } from '@/hooks/navigation';

/** The round "+". */
export function AddButton({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <RoundButton
      look="filled"
      size={56}
      icon="plus"
      label="Add record"
      onPress={() => openEntry()}
      style={style}
    />
  );
}
