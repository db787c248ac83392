import { useState } from 'react';
import { getErrorMessage, useListRegionsQuery } from '../../../api';
import {
  BottomSheet,
  Button,
  Notice,
  QueryState,
  RowSkeleton,
  Text,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAccount } from '../useAccount';
import {
  describeLocationFailure,
  useChangeRegion,
  useLocateDevice,
} from '../useDeviceRegion';
import { RegionPicker } from './RegionPicker';

/** Changes the signed-in user's region, from the device's location or by hand. */
export function RegionSheet({ isVisible, onClose }) {
  const account = useAccount();
  const regionsQuery = useListRegionsQuery(undefined, { skip: !isVisible });
  const locateDevice = useLocateDevice();
  const changeRegion = useChangeRegion();
  const [chosenRegion, setChosenRegion] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const showError = error => setErrorMessage(getErrorMessage(error));

  const [saveChosenRegion, isSaving] = useAsyncAction(async () => {
    await changeRegion(chosenRegion);
    onClose();
  }, showError);

  const [saveDeviceRegion, isLocating] = useAsyncAction(async () => {
    const location = await locateDevice();
    if (location.region) {
      await changeRegion(location.region, location.position);
      onClose();
    } else {
      setErrorMessage(describeLocationFailure(location));
    }
  }, showError);

  function chooseRegion(region) {
    setChosenRegion(region);
    setErrorMessage(null);
  }

  return (
    <BottomSheet
      title="Your region"
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => chooseRegion(null)}
      footer={
        <>
          <Notice message={errorMessage} />
          <Button
            label="Save region"
            isDisabled={!chosenRegion}
            isLoading={isSaving}
            requiresNetwork
            onPress={saveChosenRegion}
          />
        </>
      }
    >
      <Text color="muted">
        With location on, your region follows you each time you open Kickslot.
      </Text>
      <Button
        label="Use my location"
        variant="secondary"
        icon="crosshairs-gps"
        isLoading={isLocating}
        requiresNetwork
        onPress={saveDeviceRegion}
      />
      <QueryState
        // `data` outlives `skip`, so the list stays while the sheet slides out.
        query={{ ...regionsQuery, currentData: regionsQuery.data }}
        skeleton={<RowSkeleton count={3} />}
      >
        {({ items }) => (
          <RegionPicker
            regions={items}
            selectedId={(chosenRegion ?? account.region).id}
            onSelect={chooseRegion}
          />
        )}
      </QueryState>
    </BottomSheet>
  );
}
