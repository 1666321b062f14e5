import { useRef, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '@/components/kit/Overlay';
import { RoundButton } from '@/components/kit/RoundButton';
import type { Photo } from '@/lib/diary/shape';
import { COLORS } from '@/lib/look/colors';
import { PhotoView } from './PhotoView';

const READING_ZOOM = 2.5;

type Props = { photo: Photo; onClose(): void };

/** The whole photo on the whole screen, and at a tap, close enough to read a receipt. */
export function EnlargedPhoto({ photo, onClose }: Props): ReactNode {
  const screen = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  const [isZoomed, setZoomed] = useState(false);
  const toggleZoom = (): void => setZoomed(!isZoomed);

  const scale =
    Math.min(screen.width / photo.width, screen.height / photo.height) * (isZoomed ? READING_ZOOM : 1);
  const width = Math.max(screen.width, photo.width * scale);
  const height = Math.max(screen.height, photo.height * scale);

  function centre(): void {
    across.current?.scrollTo({ x: (width - screen.width) / 2, animated: false });
    down.current?.scrollTo({ y: (height - screen.height) / 2, animated: false });
  }

  return (
    <Overlay label="Photo" onClose={onClose}>
      <View style={[styles.controls, { top }]}>
        <RoundButton look="overPhoto" icon="close" label="Close photo" onPress={onClose} />
        <RoundButton
          look="overPhoto"
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={toggleZoom}
        />
      </View>
      <ScrollView ref={down} style={styles.backdrop} onContentSizeChange={centre}>
        <ScrollView ref={across} horizontal onContentSizeChange={centre}>
          <Pressable role="img" aria-label="Photo" onPress={toggleZoom}>
            <PhotoView photo={photo} quality="full" fit="contain" style={{ width, height }} />
          </Pressable>
        </ScrollView>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: COLORS.dark.background },
  controls: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: 8,
    pointerEvents: 'box-none',
  },
});
