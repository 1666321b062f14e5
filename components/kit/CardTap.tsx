import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Tap, type TapProps } from './Tap';

/**
 * A Tap around several texts, some of which may be out of view. On the web a button's own label must
 * match just the words in view, so there the label is put on its content, which gives the same name.
 */
export function CardTap(props: TapProps): ReactNode {
  if (Platform.OS !== 'web') return <Tap {...props} />;
  const { 'aria-label': label, children, ...rest } = props;
  return (
    <Tap {...rest}>
      <View role="group" aria-label={label} style={styles.content}>
        {children}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({ content: { display: 'contents' } });
