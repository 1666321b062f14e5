import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '@/hooks/useColors';
import { GUTTER, RADIUS } from '@/lib/look/metrics';

type Props = ViewProps & {
  /** A padded card of content, in place of rows with dividers between them. */
  padded?: boolean;
};

/** The flat, outlined card. */
export function Panel({ padded, children, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.panel, padded && styles.padded, style]} {...rest}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && !padded && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: { padding: GUTTER, gap: 8 },
  divider: { height: 1, backgroundColor: colors.divider },
}));
