import { Platform, View } from 'react-native';
import { phone } from './phone';

export const DateTimePickerAndroid = {
  open(props) {
    if (!['date', 'time'].includes(props.mode)) throw new Error(`Android has no ${props.mode} picker`);
    phone.dateDialog = props;
  },
};

export default function DateTimePicker(props) {
  if (Platform.OS === 'android')
    throw new Error('On Android this component reopens its dialog as it renders');
  return <View {...props} />;
}
