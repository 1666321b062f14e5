import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Glyph, type GlyphName } from '@/components/kit/Glyph';
import { Tap } from '@/components/kit/Tap';
import { StoredImage } from '@/components/photo/StoredImage';
import { themedStyles } from '@/hooks/useColors';
import type { Sticker } from '@/lib/diary/shape';

type Props = {
  sticker: Sticker;
  label: string;
  /** A small icon in the corner, for what a tap does. */
  badge?: GlyphName;
  /** Gives the tile its size. */
  style: StyleProp<ViewStyle>;
  onPress(): void;
};

export function StickerTile({ sticker, label, badge, style, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tap aria-label={label} onPress={onPress} style={[styles.tile, style]}>
      <View style={styles.picture}>
        <StoredImage path={sticker.filePath} fit="contain" />
      </View>
      {badge && (
        <View style={styles.badge}>
          <Glyph name={badge} size={14} tone="muted" />
        </View>
      )}
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  picture: { width: '76%', height: '76%', pointerEvents: 'none' },
  badge: {
    position: 'absolute',
    top: 5,
    right: 5,
    padding: 4,
    borderRadius: 11,
    backgroundColor: colors.fill,
  },
}));
