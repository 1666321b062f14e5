import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Tap } from '@/components/kit/Tap';
import { themedStyles, useColors } from '@/hooks/useColors';
import { TARGET, TIGHT_TEXT_SCALE } from '@/lib/look/metrics';

type Props = { isSaving: boolean; onPress(): void };

/** Never disabled: bad input is answered with its errors. */
export function SaveButton({ isSaving, onPress }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tap aria-label="Save" aria-busy={isSaving} onPress={onPress} style={styles.save}>
      {isSaving ? (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      ) : (
        <Copy variant="strong" tone="onPrimary" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          Save
        </Copy>
      )}
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  save: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: colors.primary,
  },
}));
