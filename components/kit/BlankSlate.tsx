import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/useColors';
import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';

type Props = {
  icon: GlyphName;
  title: string;
  text?: string;
  /** What to do next: one or two buttons. */
  children?: ReactNode;
};

/** An empty or failed state. */
export function BlankSlate({ icon, title, text, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.slate}>
      <View style={styles.disc}>
        <Glyph name={icon} size={30} tone="muted" />
      </View>
      <Copy role="heading" aria-level={2} variant="title" style={styles.centred}>
        {title}
      </Copy>
      {text && (
        <Copy tone="muted" style={styles.centred}>
          {text}
        </Copy>
      )}
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slate: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  disc: { padding: 17, marginBottom: 4, borderRadius: 999, backgroundColor: colors.outline },
  centred: { textAlign: 'center' },
  buttons: { gap: 8, paddingTop: 8, maxWidth: '100%' },
}));
