import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { useSlotSelection } from './useSlotSelection';

const slots = [{ key: 'slot', isOpen: true, hasEnded: false }];

test("Android's back button clears the selection", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { result } = renderHook(() => useSlotSelection(slots), {
    wrapper: NavigationContainer,
  });
  await act(async () => result.current.toggleSlots(slots));
  const [, pressBack] = addListener.mock.lastCall;

  await act(async () => pressBack());

  expect(result.current.selectedSlots).toEqual([]);
});
