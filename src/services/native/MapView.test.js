import '../../../jest/mockNativeModules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import NativeMapView from 'react-native-maps';
import { renderWithProviders } from '../../../jest/renderWithProviders';
import { MapView } from './MapView';

const centre = { lat: 60, lng: 10 };
const coordinate = { latitude: 60.1, longitude: 10.1 };

async function renderMap() {
  const handlers = { onMarkerPress: jest.fn(), onPress: jest.fn() };
  const markers = [{ id: 'field-1', location: centre, label: '€54' }];
  renderWithProviders(
    <MapView centre={centre} radiusKm={11.1} markers={markers} {...handlers} />,
  );
  await act(async () => {});
  return { map: screen.UNSAFE_getByType('MapView'), ...handlers };
}

test('the region spans the radius in both directions', async () => {
  const { map } = await renderMap();

  expect(map.props.initialRegion).toMatchObject({
    latitudeDelta: expect.closeTo(0.2),
    longitudeDelta: expect.closeTo(0.4),
  });
});

test('the camera moves only when the centre changes', async () => {
  const animateCamera = jest.spyOn(NativeMapView.prototype, 'animateCamera');
  await renderMap();

  screen.rerender(
    <MapView centre={{ lat: 61, lng: 11 }} radiusKm={11.1} markers={[]} />,
  );

  expect(animateCamera.mock.calls).toEqual([
    [{ center: { latitude: 61, longitude: 11 } }],
  ]);
});

test('a press on a marker reports its id', async () => {
  const { onMarkerPress } = await renderMap();

  fireEvent.press(screen.getByText('€54'));

  expect(onMarkerPress).toHaveBeenCalledWith('field-1');
});

test('a press on the map reports its location', async () => {
  const { map, onPress } = await renderMap();

  map.props.onPress({ nativeEvent: { action: 'press', coordinate } });

  expect(onPress).toHaveBeenCalledWith({ lat: 60.1, lng: 10.1 });
});

test('a marker press that reaches the map is ignored', async () => {
  const { map, onPress } = await renderMap();

  map.props.onPress({ nativeEvent: { action: 'marker-press', coordinate } });

  expect(onPress).not.toHaveBeenCalled();
});
