import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClockFieldProps } from './clockField';
import { ClockInput } from './ClockInput';
import { Copy } from './Copy';

/** A form row for a date or a time, for a Panel. */
export function ClockRow(props: ClockFieldProps): ReactNode {
  return (
    <View style={styles.row}>
      <Copy aria-hidden>{props.label}</Copy>
      <ClockInput {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 8,
    paddingLeft: 14,
  },
});
