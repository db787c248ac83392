import { useState } from 'react';
import { useAwardWalkoverMutation } from '../../../api';
import { ConfirmSheet, OptionCard, Stack } from '../../../components';

const listOptions = ({ homeTeam, awayTeam }) => [
  { value: 'home', title: homeTeam.name, subtitle: `${awayTeam.name} win 3–0` },
  { value: 'away', title: awayTeam.name, subtitle: `${homeTeam.name} win 3–0` },
  { value: 'both', title: 'Both teams', subtitle: 'Both lose 0–0' },
];

export function WalkoverSheet({ match, isVisible, onClose }) {
  const [awardWalkover] = useAwardWalkoverMutation();
  const [absence, setAbsence] = useState(null);
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Who was absent?"
      message="A walkover replaces any result, and credits no scorer."
      confirmLabel="Record walkover"
      isConfirmDisabled={absence === null}
      onConfirm={() =>
        awardWalkover({
          matchId: match.id,
          walkoverRequest: { absence },
        }).unwrap()
      }
      onClose={onClose}
    >
      <Stack gap="sm" role="radiogroup" aria-label="Absent team">
        {listOptions(match).map(({ value, ...option }) => (
          <OptionCard
            key={value}
            {...option}
            isSelected={value === absence}
            onPress={() => setAbsence(value)}
          />
        ))}
      </Stack>
    </ConfirmSheet>
  );
}
