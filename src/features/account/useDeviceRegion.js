import { useCallback, useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { useLocateRegionMutation, useUpdateAccountMutation } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { setPosition } from '../../store/sessionSlice';
import { useAccount } from './useAccount';

/**
 * Returns a function that resolves to the device's `{position, region, error}`. `position` is null
 * without permission, and `region` is null outside every region or after an API `error`.
 */
export function useLocateDevice() {
  const { geolocation } = useServices();
  const [locateRegion] = useLocateRegionMutation();
  return useCallback(async () => {
    const position = await geolocation.getPosition();
    const result = position && (await locateRegion({ coordinates: position }));
    const region = result?.data?.region ?? null;
    return { position, region, error: result?.error };
  }, [geolocation, locateRegion]);
}

/** Returns the user's text for a `useLocateDevice` result that has no region. */
export function describeLocationFailure({ position, error }) {
  return position && !error
    ? "Kickslot isn't in your area yet. Choose a city."
    : "We couldn't get your location. Choose your city.";
}

/** Returns `changeRegion(region, position)`. Omit `position` for a region chosen by hand. */
export function useChangeRegion() {
  const dispatch = useDispatch();
  const currentRegionId = useAccount().region.id;
  const [updateAccount] = useUpdateAccountMutation();
  return async (region, position = null) => {
    if (region.id !== currentRegionId) {
      const accountUpdateRequest = { regionId: region.id };
      await updateAccount({ accountUpdateRequest }).unwrap();
    }
    dispatch(setPosition(position));
  };
}

/** At launch, moves the user to the region that the device is in, if it is in one. */
export function useDeviceRegion() {
  const locateDevice = useLocateDevice();
  const changeRegion = useEffectEvent(useChangeRegion());
  useEffect(() => {
    let isMounted = true;
    locateDevice()
      .then(
        ({ position, region }) =>
          isMounted && region && changeRegion(region, position),
      )
      // The current region stays, and the next launch tries again.
      .catch(() => {});
    return () => {
      isMounted = false;
    };
  }, [locateDevice]);
}
