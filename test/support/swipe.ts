import { act } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pass } from './screens';

/** Drags sideways, lets go, and waits for things to settle. */
export async function swipe(testId, translationX, { velocityX = 0, ending = State.END } = {}) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: ending, translationX, velocityX },
    ]),
  );
  await pass(500);
  await pass();
}
