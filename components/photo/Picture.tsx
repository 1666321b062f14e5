import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

type Props = { uri: string; fit?: 'cover' | 'contain'; onError?(): void };

/** An image that fills its parent. */
export function Picture({ uri, fit = 'cover', onError }: Props): ReactNode {
  return (
    <Image
      // In a browser only this prop, and not `alt`, becomes the image's alt text.
      accessibilityLabel=""
      source={{ uri }}
      recyclingKey={uri}
      contentFit={fit}
      // A copy in the disk cache would outlive a deleted record.
      cachePolicy="memory"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
