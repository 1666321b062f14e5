import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 350;
const FINGER = 64;

type Spot = { left: number; top: number };

const useShield = create<{ spot?: Spot }>(() => ({}));
let lastTouch: Spot | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function noteTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  lastTouch = { left: pageX - FINGER / 2, top: pageY - FINGER / 2 };
  return false;
}

/** To be called when a tap puts something else under the finger. The rest of the screen stays live. */
export function catchSecondTap(): void {
  if (!lastTouch) return;
  clearTimeout(timer);
  useShield.setState({ spot: lastTouch });
  timer = setTimeout(() => useShield.setState({ spot: undefined }), DOUBLE_TAP_MS);
}

/** A view that fills the window, in which `catchSecondTap` covers the spot last touched for a moment. */
export function DoubleTapShield({ children, ...rest }: ViewProps): ReactNode {
  const { spot } = useShield();
  return (
    <View onStartShouldSetResponderCapture={noteTouch} {...rest}>
      {children}
      {spot && <View collapsable={false} style={[styles.shield, spot]} />}
    </View>
  );
}

const styles = StyleSheet.create({ shield: { position: 'absolute', width: FINGER, height: FINGER } });
