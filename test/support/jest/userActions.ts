import AndroidDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Waits for the control to be on screen and enabled, then presses it. */
export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Opens the date field and chooses `date` in the platform's own picker. */
export async function pickDate(label, date) {
  const timestamp = new Date(`${date}T12:00:00`).getTime();
  AndroidDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp, utcOffset: 0 });
  await pressButton(new RegExp(`^${label}, `));
  if (Platform.OS === 'android') return;
  await fireEventAsync(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent: { timestamp } });
  await pressButton('Done');
}

export async function readShownPasscode() {
  const digits = await screen.findByRole('img', { name: /^Passcode \d/ });
  return digits.props['aria-label'].replace(/\D/g, '');
}

/** Fills in the first step of check-in and goes on to the lease. */
export async function enterTenantDetails(name = 'Zhang Min') {
  await enterText('Full name', name);
  await enterText('Phone number', '13800138000');
  await enterText('ID number', '11010519491231002X');
  await pressButton('Next');
}
