import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { AboveKeyboard } from './Keyboard';

type Props = { label: string; onClose(): void; children: ReactNode };

/** A layer over the whole app that holds focus, and that Back or Escape closes. Mount it to show it. */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      <AboveKeyboard style={styles.fill}>
        <View style={styles.fill}>{children}</View>
      </AboveKeyboard>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
