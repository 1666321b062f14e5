import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** On a phone a tap on a button leaves the focus where it is. */
export function useStrayDigits(_input: RefObject<TextInput | null>): void {}
