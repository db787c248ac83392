import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../jest/renderWithProviders';
import { baseQuery } from '../../api/baseQuery';
import { Button } from '../../components';
import { selectPosition } from '../../store/sessionSlice';
import { AccountContext } from './useAccount';
import { useChangeRegion, useDeviceRegion } from './useDeviceRegion';

jest.mock('../../api/baseQuery');
jest.useFakeTimers();

const POSITION = { lat: 40.46, lng: -3.69 };
const NORTH = { id: 'north' };
const SOUTH = { id: 'south' };

function RegionControls() {
  const changeRegion = useChangeRegion();
  useDeviceRegion();
  return <Button label="Choose South" onPress={() => changeRegion(SOUTH)} />;
}

const flushRequests = () => act(() => jest.advanceTimersByTimeAsync(100));

const listUpdates = () =>
  baseQuery.mock.calls
    .filter(([{ method }]) => method === 'PATCH')
    .map(([{ body }]) => body);

/** Launches as a user of NORTH, and returns a function that reads the stored position. */
async function launchApp({
  position = POSITION,
  deviceRegion,
  updateResult = { data: {} },
}) {
  baseQuery.mockReset();
  baseQuery.mockImplementation(async ({ method }) =>
    method === 'PATCH' ? updateResult : { data: { region: deviceRegion } },
  );
  const { store } = renderWithProviders(
    <AccountContext value={{ region: NORTH }}>
      <RegionControls />
    </AccountContext>,
    { geolocation: { getPosition: async () => position } },
  );
  await flushRequests();
  return () => selectPosition(store.getState());
}

test('a device in another region moves the user there', async () => {
  const getPosition = await launchApp({ deviceRegion: SOUTH });

  expect(listUpdates()).toEqual([{ regionId: 'south' }]);
  expect(getPosition()).toEqual(POSITION);
});

test('a device in the current region causes no write', async () => {
  const getPosition = await launchApp({ deviceRegion: NORTH });

  expect(listUpdates()).toEqual([]);
  expect(getPosition()).toEqual(POSITION);
});

test('outside every region, the chosen city stays', async () => {
  const getPosition = await launchApp({ deviceRegion: null });

  expect(listUpdates()).toEqual([]);
  expect(getPosition()).toBeNull();
});

test('denied permission sends no request', async () => {
  await launchApp({ position: null });

  expect(baseQuery).not.toHaveBeenCalled();
});

test('a failed update stores no position', async () => {
  const updateResult = { error: { status: 503 } };

  const getPosition = await launchApp({ deviceRegion: SOUTH, updateResult });

  expect(getPosition()).toBeNull();
});

test('choosing a city by hand clears the position', async () => {
  const getPosition = await launchApp({ deviceRegion: NORTH });

  fireEvent.press(screen.getByRole('button'));
  await flushRequests();

  expect(getPosition()).toBeNull();
});
