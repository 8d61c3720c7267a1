import BottomSheet from '@gorhom/bottom-sheet';
import AndroidTimePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import '@/i18n';

import { NativeTimePicker } from './NativeTimePicker';

function buildPicker(props = {}) {
  return (
    <PaperProvider>
      <NativeTimePicker title="Start" value="09:00" onSelect={jest.fn()} onDismiss={jest.fn()} {...props} />
    </PaperProvider>
  );
}

if (Platform.OS === 'android') {
  let closeDialog;

  beforeEach(() => {
    AndroidTimePicker.open.mockReset().mockReturnValue(new Promise((resolve) => (closeDialog = resolve)));
  });

  it('does not reset the open dialog when its form renders again', async () => {
    await renderAsync(buildPicker());

    await screen.rerenderAsync(buildPicker());

    expect(AndroidTimePicker.open).toHaveBeenCalledTimes(1);
  });

  it('reports the selection to the latest onSelect', async () => {
    const onSelect = jest.fn();
    await renderAsync(buildPicker());
    await screen.rerenderAsync(buildPicker({ onSelect }));

    closeDialog({ action: 'timeSetAction', timestamp: new Date('2024-01-15T14:30').getTime(), utcOffset: 0 });

    await waitFor(() => expect(onSelect).toHaveBeenCalledWith('14:30'));
  });

  it('is dismissed when the dialog cannot open', async () => {
    const onDismiss = jest.fn();
    AndroidTimePicker.open.mockRejectedValue(new Error('not attached to an Activity'));

    await renderAsync(buildPicker({ onDismiss }));

    await waitFor(() => expect(onDismiss).toHaveBeenCalled());
  });
} else {
  it('leaves vertical drags to the wheel', async () => {
    await renderAsync(buildPicker());

    expect(screen.UNSAFE_getByType(BottomSheet.type).props.enableContentPanningGesture).toBe(false);
  });
}
