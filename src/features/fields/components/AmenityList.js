import { Pill, Row } from '../../../components';
import { AMENITY_OPTIONS } from '../fieldLabels';

export function AmenityList({ amenities }) {
  const options = AMENITY_OPTIONS.filter(({ value }) =>
    amenities.includes(value),
  );
  if (options.length === 0) {
    return null;
  }
  return (
    <Row wrap>
      {options.map(({ value, label, icon }) => (
        <Pill key={value} icon={icon} label={label} />
      ))}
    </Row>
  );
}
