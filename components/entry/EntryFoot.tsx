import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldError } from '@/components/kit/FieldError';
import { themedStyles } from '@/hooks/useColors';
import { GUTTER } from '@/lib/look/metrics';

type Props = { failure: string | undefined; children: ReactNode };

/** The pinned foot of Record Entry. Its ground runs on under the home bar. */
export function EntryFoot({ failure, children }: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.foot, { marginBottom: -bottom, paddingBottom: Math.max(bottom, 8) }]}>
      <FieldError message={failure} />
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  foot: {
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
