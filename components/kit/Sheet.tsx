import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/hooks/useColors';
import { COLUMN_WIDTH, GAP, GUTTER, RADIUS } from '@/lib/look/metrics';
import { Header } from './Header';
import { Overlay } from './Overlay';
import { RoundButton } from './RoundButton';

type Props = {
  title: string;
  onClose(): void;
  /** For content that scrolls by itself, in a sheet of full height. */
  tall?: boolean;
  children: ReactNode;
};

/** A bottom sheet. Mount it to show it. */
export function Sheet({ title, onClose, tall, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.scrim}>
        <View style={[styles.sheet, tall && styles.tall, { paddingBottom: insets.bottom }]}>
          <Header title={title} trailing={<RoundButton icon="close" label="Dismiss" onPress={onClose} />} />
          {tall ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[!tall && styles.tall, { minHeight: insets.top + 40 }]}
        />
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  // Reversed, so that the sheet comes first for focus and for a screen reader.
  scrim: { flex: 1, flexDirection: 'column-reverse', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingTop: 6,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    backgroundColor: colors.background,
  },
  tall: { flex: 1 },
  content: { padding: GUTTER, paddingTop: 4, gap: GAP },
}));
