import { useState } from 'react';
import { ListRow } from '../../../components';
import { RegionSheet } from '../../account/components/RegionSheet';
import { useAccount } from '../../account/useAccount';

export function RegionRow() {
  const { region } = useAccount();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon="map-marker-outline"
        title="Region"
        subtitle={region.name}
        onPress={() => setIsChoosing(true)}
      />
      <RegionSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
