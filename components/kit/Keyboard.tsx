import type { ReactNode } from 'react';
import { Platform, type ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** A full-screen view that ends above the system keyboard. */
export function AboveKeyboard(props: ViewProps): ReactNode {
  // The keyboard covers the home bar, for which the content has already left room.
  const { bottom } = useSafeAreaInsets();
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} {...props} />;
}

/** For a field that wants no keyboard. Android leaves up one that another field has called. */
export function putKeyboardAway(): void {
  if (Platform.OS === 'android') void KeyboardController.dismiss({ keepFocus: true });
}
