import AndroidTimePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from './userActions';

/** Opens the time field and chooses `time`, as `HH:mm`, in the platform's own picker. */
export async function pickTime(label, time) {
  const timestamp = new Date(`2027-01-15T${time}:00`).getTime();
  AndroidTimePicker.open.mockResolvedValue({ action: 'timeSetAction', timestamp, utcOffset: 0 });
  await pressButton(new RegExp(`^${label}, `));
  if (Platform.OS === 'android') return;
  await fireEventAsync(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent: { timestamp } });
  await pressButton('Done');
}
