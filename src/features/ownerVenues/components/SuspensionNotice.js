import { Notice } from '../../../components';

export function SuspensionNotice() {
  return (
    <Notice message="Kickslot has suspended this complex, so players can't find or book it. Confirmed bookings still stand." />
  );
}
