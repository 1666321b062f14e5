import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Glyph, type GlyphName } from '@/components/kit/Glyph';
import { Tap, type TapProps } from '@/components/kit/Tap';
import { GUTTER } from '@/lib/look/metrics';

type Props = TapProps & { text: string; icon: GlyphName; height: number };

/** A line among the day headings that leads to other days. */
export function LinkLine({ text, icon, height, ...rest }: Props): ReactNode {
  return (
    <Tap style={[styles.line, { height }]} {...rest}>
      <Copy variant="label" tone="muted">
        {text}
      </Copy>
      <Glyph name={icon} size={20} tone="muted" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: GUTTER + 4,
    paddingRight: GUTTER + 6,
  },
});
