import { useEffect, useState } from 'react';
import { FormField, Notice } from '../../../components';
import { RegionPicker } from '../../account/components/RegionPicker';
import {
  describeLocationFailure,
  useLocateDevice,
} from '../../account/useDeviceRegion';
import { StepIntro } from './StepIntro';

function LocationNotice({ location }) {
  if (!location) {
    return (
      <Notice tone="neutral" icon="crosshairs-gps" message="Finding you…" />
    );
  }
  return location.region ? (
    <Notice
      tone="success"
      icon="crosshairs-gps"
      message="Found from your location."
    />
  ) : (
    <Notice tone="neutral" message={describeLocationFailure(location)} />
  );
}

export function RegionStep({ form, regions }) {
  const locateDevice = useLocateDevice();
  const [location, setLocation] = useState(null);
  const deviceRegion = location?.region;
  const { setValue } = form;

  useEffect(() => {
    locateDevice().then(setLocation);
  }, [locateDevice]);

  useEffect(() => {
    if (deviceRegion) {
      setValue('regionId', deviceRegion.id);
    }
  }, [deviceRegion, setValue]);

  return (
    <>
      <StepIntro icon="map-marker-radius" title="Where are you based?">
        You'll see the fields, players and leagues of your region. Your exact
        location is never stored.
      </StepIntro>
      <LocationNotice location={location} />
      <FormField form={form} name="regionId">
        {({ value, onChange }) => (
          <RegionPicker
            regions={deviceRegion ? [deviceRegion] : regions}
            selectedId={value}
            onSelect={region => onChange(region.id)}
          />
        )}
      </FormField>
    </>
  );
}
