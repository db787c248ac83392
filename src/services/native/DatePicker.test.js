import '../../../jest/mockNativeModules';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderWithProviders } from '../../../jest/renderWithProviders';
import { DatePicker } from './DatePicker';

const AFTER_MIDNIGHT = new Date(2027, 2, 28, 0, 15);

async function renderPicker(platform, props) {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  renderWithProviders(<DatePicker {...handlers} {...props} />);
  await act(async () => {});
  return handlers;
}

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => DateTimePickerAndroid.open.mockClear());

test('iOS confirms a date picked at 00:15 as that local date', async () => {
  const { onConfirm } = await renderPicker('ios');
  const calendar = screen.UNSAFE_getByType('DateTimePicker');

  fireEvent(calendar, 'valueChange', {}, AFTER_MIDNIGHT);
  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm).toHaveBeenCalledWith('2027-03-28');
});

test.each([
  [{ minimumDate: '2027-04-10' }, '2027-04-10'],
  [{ maximumDate: '2027-03-10' }, '2027-03-10'],
  [{ minimumDate: '2027-03-10' }, '2027-04-01'],
])('2027-04-01 with %j starts at %s', async (limits, expectedDate) => {
  const props = { value: '2027-04-01', ...limits };
  const { onConfirm } = await renderPicker('ios', props);

  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm).toHaveBeenCalledWith(expectedDate);
});

test('Android confirms a date picked at 00:15 as that local date', async () => {
  const { onConfirm } = await renderPicker('android');

  getDialogOptions().onValueChange({}, AFTER_MIDNIGHT);

  expect(onConfirm).toHaveBeenCalledWith('2027-03-28');
});

test('a cancelled Android dialog calls onDismiss', async () => {
  const { onDismiss } = await renderPicker('android');

  getDialogOptions().onDismiss();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a new render does not reopen the Android dialog', async () => {
  await renderPicker('android');

  screen.rerender(<DatePicker onConfirm={jest.fn()} onDismiss={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
