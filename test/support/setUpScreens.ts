import { Modal } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// jest-expo would put a stub of its own in the double's place.
jest.unmock('expo-file-system/legacy');

// The preset's Modal never says that it is shown.
Modal.prototype.componentDidMount = function reportShown() {
  this.props.onShow?.();
};
