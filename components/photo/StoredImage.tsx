import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/kit/Glyph';
import { useFileUri } from '@/hooks/useFileUri';
import { Picture } from './Picture';

type Props = { path: string; fit?: 'cover' | 'contain' };

/** One of the app's own files, filling its parent. */
export function StoredImage({ path, fit }: Props): ReactNode {
  const uri = useFileUri(path);
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  if (uri === undefined) return null;
  if (uri !== null && uri !== brokenUri)
    return <Picture uri={uri} fit={fit} onError={() => setBrokenUri(uri)} />;
  return (
    <View role="img" aria-label="Missing image" style={[StyleSheet.absoluteFill, styles.missing]}>
      <Glyph name="image-off-outline" tone="muted" />
    </View>
  );
}

const styles = StyleSheet.create({ missing: { alignItems: 'center', justifyContent: 'center' } });
