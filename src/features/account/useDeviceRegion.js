import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useLocateRegionMutation, useUpdateAccountMutation } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { setPosition } from '../../store/sessionSlice';

/** Returns a function that resolves to the device's `{position, region}`, each possibly null. */
export function useLocateDevice() {
  const { geolocation } = useServices();
  const [locateRegion] = useLocateRegionMutation();
  return useCallback(async () => {
    const position = await geolocation.getPosition();
    const result = position && (await locateRegion({ coordinates: position }));
    return { position, region: result?.data?.region ?? null };
  }, [geolocation, locateRegion]);
}

/** At launch, moves the user to the region that the device is in, if it is in one. */
export function useDeviceRegion() {
  const dispatch = useDispatch();
  const locateDevice = useLocateDevice();
  const [updateAccount] = useUpdateAccountMutation();
  useEffect(() => {
    locateDevice().then(({ position, region }) => {
      if (region) {
        dispatch(setPosition(position));
        updateAccount({ accountUpdateRequest: { regionId: region.id } });
      }
    });
  }, [dispatch, locateDevice, updateAccount]);
}
