import { memo, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/kit/FieldError';
import { RoundButton } from '@/components/kit/RoundButton';
import { Tap } from '@/components/kit/Tap';
import { EnlargedPhoto } from '@/components/photo/EnlargedPhoto';
import { PhotoView } from '@/components/photo/PhotoView';
import { Picture } from '@/components/photo/Picture';
import { StickerEditor } from '@/components/stickers/StickerEditor';
import { themedStyles, useColors } from '@/hooks/useColors';
import type { Photo, PhotoSource } from '@/lib/diary/shape';
import { GUTTER, RADIUS } from '@/lib/look/metrics';
import { PhotoSources } from './PhotoSources';

type Props = {
  photo: Photo | undefined;
  previewUri: string | undefined;
  error: string | undefined;
  isCameraDenied: boolean;
  onChoose(source: PhotoSource): void;
  onRemove(): void;
  onPlace(placements: Photo['placements']): void;
};

/** The top of the entry's card. It takes whatever height the rest of the screen leaves. */
export const PhotoSlot = memo(function PhotoSlot(props: Props): ReactNode {
  const { photo, previewUri, error, isCameraDenied, onChoose, onRemove, onPlace } = props;
  const styles = useStyles();
  const colors = useColors();
  const [overlay, setOverlay] = useState<'enlarged' | 'stickers'>();
  const close = (): void => setOverlay(undefined);
  const isFilled = !!photo || !!previewUri;
  return (
    <View style={styles.slot}>
      <View style={styles.stage}>
        {!isFilled && <PhotoSources isCameraDenied={isCameraDenied} onChoose={onChoose} />}
        {previewUri && <Picture uri={previewUri} />}
        {previewUri && (
          <ActivityIndicator aria-label="Adding the photo" color={colors.onPhoto} style={styles.progress} />
        )}
        {photo && !previewUri && (
          <Tap
            aria-label="Enlarge photo"
            onPress={() => setOverlay('enlarged')}
            style={StyleSheet.absoluteFill}
          >
            <PhotoView photo={photo} quality="full" style={StyleSheet.absoluteFill} />
          </Tap>
        )}
        {isFilled && (
          <View style={styles.controls}>
            <RoundButton
              look="overPhoto"
              size={40}
              icon="camera-retake-outline"
              label="Retake photo"
              disabled={isCameraDenied}
              onPress={() => onChoose('camera')}
            />
            <RoundButton
              look="overPhoto"
              size={40}
              icon="sticker-emoji"
              label="Stickers"
              disabled={!!previewUri}
              onPress={() => setOverlay('stickers')}
            />
            <RoundButton look="overPhoto" size={40} icon="close" label="Remove photo" onPress={onRemove} />
          </View>
        )}
      </View>
      <FieldError message={error} style={styles.error} />
      {photo && overlay === 'enlarged' && <EnlargedPhoto photo={photo} onClose={close} />}
      {photo && overlay === 'stickers' && <StickerEditor photo={photo} onChange={onPlace} onClose={close} />}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  slot: {
    flexGrow: 1,
    marginHorizontal: GUTTER,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  stage: { flexGrow: 1, minHeight: 84 },
  controls: { position: 'absolute', right: 6, bottom: 6, flexDirection: 'row', gap: 2 },
  progress: {
    position: 'absolute',
    left: 8,
    bottom: 8,
    padding: 10,
    borderRadius: 20,
    backgroundColor: colors.overPhoto,
  },
  error: { paddingHorizontal: 12, paddingVertical: 6 },
}));
