import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { Tap } from '@/components/kit/Tap';
import { StoredImage } from '@/components/photo/StoredImage';
import { themedStyles } from '@/hooks/useColors';
import type { Size } from '@/lib/basics/size';
import { frontOf, type Placements } from '@/lib/diary/placements';
import type { Sticker, StickerPlacement } from '@/lib/diary/shape';
import { TARGET } from '@/lib/look/metrics';
import { stickerBox } from '@/lib/views/stickerLayout';

type Props = {
  placement: StickerPlacement;
  sticker: Sticker;
  live: SharedValue<Placements>;
  shown: Size;
  label: string;
  isChosen: boolean;
  onChoose(): void;
};

/** A sticker in the editor, and the handle over it. Both follow the fingers without a render. */
export function MovingSticker({
  placement,
  sticker,
  live,
  shown,
  label,
  isChosen,
  onChoose,
}: Props): ReactNode {
  const styles = useStyles();
  const current = useDerivedValue(() => live.get().find(({ id }) => id === placement.id) ?? placement);
  const isInFront = useDerivedValue(() => frontOf(live.get())?.id === placement.id);

  // The picture keeps its own size and is only transformed, since an image view reloads when it is resized.
  const picture = useAnimatedStyle(() => {
    const { left, top, width, height } = stickerBox(current.get(), sticker, shown);
    return {
      zIndex: current.get().z,
      transform: [
        { translateX: left + (width - sticker.width) / 2 },
        { translateY: top + (height - sticker.height) / 2 },
        { rotate: `${current.get().rotation}deg` },
        { scale: width / sticker.width },
      ],
    };
  });
  const handle = useAnimatedStyle(() => ({
    ...stickerBox(current.get(), sticker, shown),
    zIndex: current.get().z,
    transform: [{ rotate: `${current.get().rotation}deg` }],
  }));
  const outline = useAnimatedStyle(() => ({ opacity: isInFront.get() ? 1 : 0 }));

  return (
    <>
      <Animated.View style={[styles.picture, { width: sticker.width, height: sticker.height }, picture]}>
        <StoredImage path={sticker.filePath} fit="contain" />
      </Animated.View>
      <Animated.View style={[styles.handle, handle]}>
        <Tap role="radio" aria-label={label} aria-checked={isChosen} onPress={onChoose} style={styles.target}>
          <Animated.View style={[styles.outline, outline]} />
        </Tap>
      </Animated.View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  picture: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  handle: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  target: { width: '100%', height: '100%', minWidth: TARGET, minHeight: TARGET },
  // Light inside dark, so that it shows on any photo.
  outline: {
    flex: 1,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.onPhoto,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.overPhoto,
  },
}));
