import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/kit/Copy';
import { Glyph, type GlyphName } from '@/components/kit/Glyph';
import { Tap } from '@/components/kit/Tap';
import { themedStyles } from '@/hooks/useColors';
import { useSystemSettings } from '@/hooks/useSystemSettings';
import type { PhotoSource } from '@/lib/diary/shape';
import { TARGET, TIGHT_TEXT_SCALE } from '@/lib/look/metrics';

const OTHER_SOURCES: { source: PhotoSource; label: string; icon: GlyphName }[] = [
  { source: 'library', label: 'Library', icon: 'image-outline' },
  { source: 'custom', label: 'Own image', icon: 'image-plus-outline' },
];

type Props = { isCameraDenied: boolean; onChoose(source: PhotoSource): void };

export function PhotoSources({ isCameraDenied, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const openSettings = useSystemSettings();
  const cameraTone = isCameraDenied ? 'muted' : 'onPrimary';
  return (
    <View style={styles.row}>
      <View style={[styles.camera, isCameraDenied && styles.plain]}>
        <Tap disabled={isCameraDenied} onPress={() => onChoose('camera')} style={styles.source}>
          <Glyph
            name={isCameraDenied ? 'camera-off-outline' : 'camera-outline'}
            size={32}
            tone={cameraTone}
          />
          <Copy variant="label" tone={cameraTone} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            Camera
          </Copy>
        </Tap>
        {isCameraDenied && (
          <Tap role="link" onPress={openSettings} style={styles.link}>
            <Copy variant="label" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.linkText}>
              Allow in settings
            </Copy>
          </Tap>
        )}
      </View>
      {OTHER_SOURCES.map(({ source, label, icon }) => (
        <Tap
          key={source}
          onPress={() => onChoose(source)}
          style={[styles.source, styles.plain, styles.narrow]}
        >
          <Glyph name={icon} size={24} />
          <Copy variant="caption" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.label}>
            {label}
          </Copy>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexGrow: 1, flexDirection: 'row', gap: 6, padding: 6 },
  camera: { flex: 2, borderRadius: 14, backgroundColor: colors.primary },
  source: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 6,
    borderRadius: 14,
  },
  plain: { backgroundColor: colors.fill },
  narrow: { flexBasis: 0 },
  label: { fontWeight: '600', textAlign: 'center' },
  link: { minHeight: TARGET, justifyContent: 'center' },
  linkText: { textAlign: 'center', textDecorationLine: 'underline' },
}));
