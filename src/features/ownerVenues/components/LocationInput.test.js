import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { LocationInput } from './LocationInput';

const region = { centre: { lat: 40, lng: -3 }, radiusKm: 10 };

async function locateDeviceAt(position, onChange) {
  renderWithProviders(
    <LocationInput region={region} value={null} onChange={onChange} />,
    {
      MapView: null,
      geolocation: { getPosition: async () => position },
    },
  );
  const button = await screen.findByRole('button', { name: 'Use my location' });
  await act(async () => fireEvent.press(button));
}

test('the device sets the location in a build without maps', async () => {
  const onChange = jest.fn();

  await locateDeviceAt({ lat: 40.1, lng: -3.1 }, onChange);

  expect(onChange).toHaveBeenCalledWith({ lat: 40.1, lng: -3.1 });
});

test('a denied permission is explained', async () => {
  await locateDeviceAt(null, jest.fn());

  expect(await screen.findByText(/Allow location/)).toBeVisible();
});
