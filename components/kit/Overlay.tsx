import { useLayoutEffect, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { useBrowserBack } from './browserLeaving';
import { catchSecondTap, DoubleTapShield } from './DoubleTapShield';
import { AboveKeyboard } from './Keyboard';

type Props = { label: string; onClose(): void; onShow?(): void; children: ReactNode };

/** A layer over the whole app that holds focus, and that Back or Escape closes. Mount it to show it. */
export function Overlay({ label, onClose, onShow, children }: Props): ReactNode {
  useBrowserBack(true, onClose);
  useLayoutEffect(() => {
    catchSecondTap();
    return catchSecondTap;
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <AboveKeyboard style={styles.fill}>
        <DoubleTapShield style={styles.fill}>{children}</DoubleTapShield>
      </AboveKeyboard>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
