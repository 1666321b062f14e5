import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PhotoView } from '@/components/photo/PhotoView';
import { themedStyles } from '@/hooks/useColors';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import type { Photo } from '@/lib/diary/shape';
import { GUTTER } from '@/lib/look/metrics';

export const COLUMNS = 3;

type Props = {
  photo: Photo | undefined;
  size: number;
  radius: number;
  /** What stands in where there is no photo. */
  children: ReactNode;
};

/** The side of a square, in a row of them with `gap` between. */
export function useSquareSize(gap: number): number {
  return (useColumnWidth() - 2 * GUTTER - (COLUMNS - 1) * gap) / COLUMNS;
}

/** A cell of an album's grid. */
export function Square({ photo, size, radius, children }: Props): ReactNode {
  const styles = useStyles();
  const frame = { width: size, height: size, borderRadius: radius };
  if (photo) return <PhotoView photo={photo} quality="thumbnail" style={[styles.photo, frame]} />;
  return <View style={[styles.plain, frame]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  photo: { backgroundColor: colors.outline },
  plain: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
