import { useState } from 'react';
import { BottomSheet, SelectField } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { RegionPicker } from '../../account/components/RegionPicker';

export function RegionInput({ regions, region, onSelect }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Region"
        icon="map-outline"
        valueText={joinDetails(region.name, region.currency)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title="Region"
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <RegionPicker
          regions={regions}
          selectedId={region.id}
          onSelect={selectedRegion => {
            onSelect(selectedRegion);
            setIsOpen(false);
          }}
        />
      </BottomSheet>
    </>
  );
}
