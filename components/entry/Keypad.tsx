import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Glyph } from '@/components/kit/Glyph';
import { Tap } from '@/components/kit/Tap';
import { themedStyles } from '@/hooks/useColors';
import { useMoneyStyle } from '@/hooks/useDiary';
import type { AmountKey } from '@/lib/basics/amountInput';
import { decimalsOf } from '@/lib/basics/currencies';
import { TARGET, TIGHT_TEXT_SCALE } from '@/lib/look/metrics';
import { SaveButton } from './SaveButton';

const KEY_GAP = 5;
const KEY_NAMES: Record<AmountKey, string> = { '.': 'Decimal mark', erase: 'Backspace', clear: 'Clear' };

type Props = { currency: string; isSaving: boolean; onKey(key: AmountKey): void; onSave(): void };

export const Keypad = memo(function Keypad({ currency, isSaving, onKey, onSave }: Props): ReactNode {
  const styles = useStyles();
  const faces: Record<AmountKey, string> = { '.': useMoneyStyle().decimal, clear: 'C' };
  const rows = [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    [decimalsOf(currency) === 0 ? '000' : '.', '0', '00'],
  ];

  const renderKey = (key: AmountKey): ReactNode => (
    <Tap key={key} aria-label={KEY_NAMES[key] ?? key} onPress={() => onKey(key)} style={styles.key}>
      {key === 'erase' ? (
        <Glyph name="backspace-outline" />
      ) : (
        <Copy selectable={false} maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.face}>
          {faces[key] ?? key}
        </Copy>
      )}
    </Tap>
  );
  const renderRow = (keys: AmountKey[], index: number): ReactNode => (
    <View key={index} style={styles.row}>
      {keys.map(renderKey)}
    </View>
  );

  return (
    <View style={styles.row}>
      <View style={styles.digits}>{rows.map(renderRow)}</View>
      <View style={styles.commands}>
        {[['erase'], ['clear']].map(renderRow)}
        <SaveButton isSaving={isSaving} onPress={onSave} />
      </View>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: KEY_GAP },
  digits: { flex: 3.1, gap: KEY_GAP },
  commands: { flex: 1, gap: KEY_GAP },
  key: {
    flex: 1,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: colors.fill,
  },
  face: { fontSize: 22, lineHeight: 28, fontWeight: '500' },
}));
