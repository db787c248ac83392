import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  View,
} from 'react-native';
import { renderWithProviders } from '../../jest/renderWithProviders';
import { BottomSheet } from './BottomSheet';

jest.useFakeTimers();

function renderSheet() {
  const onClose = jest.fn();
  renderWithProviders(<BottomSheet isVisible title="Note" onClose={onClose} />);
  return onClose;
}

test("Android's back button closes the sheet", () => {
  const onClose = renderSheet();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("VoiceOver's escape gesture closes the sheet", () => {
  const onClose = renderSheet();

  fireEvent(screen.getByText('Note'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the sheet rests on the keyboard, in a view that fills the window', async () => {
  renderSheet();
  const view = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
  const layout = { x: 0, y: 24, width: 390, height: 820 };

  await act(async () => {
    await view.props.onLayout({ nativeEvent: { layout }, persist: () => {} });
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: 544, height: 300 },
    });
  });

  expect(view.children[0]).toHaveStyle({ flex: 1, paddingBottom: 300 });
});
