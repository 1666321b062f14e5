import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/useColors';
import { Copy } from './Copy';
import { ROW_STYLES } from './rowStyles';
import { Tap } from './Tap';

type Props = {
  label: string;
  /** Tells it from other switches of the same label, for a screen reader. */
  subject?: string;
  detail?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
};

/** A row that is one switch from edge to edge, for a Panel. */
export function SwitchRow({ label, subject, detail, isOn, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      role="switch"
      aria-checked={isOn}
      aria-label={[label, subject, detail].filter(Boolean).join(', ')}
      onPress={() => onChange(!isOn)}
      style={ROW_STYLES.row}
    >
      <View style={ROW_STYLES.words}>
        <Copy>{label}</Copy>
        {detail && (
          <Copy variant="caption" tone="muted">
            {detail}
          </Copy>
        )}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.knob, isOn && styles.knobOn]} />
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.fill,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  knob: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.muted },
  knobOn: { backgroundColor: colors.onPrimary },
}));
