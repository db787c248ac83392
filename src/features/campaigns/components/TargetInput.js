import { useState } from 'react';
import {
  BottomSheet,
  OptionCard,
  SelectField,
  Stack,
} from '../../../components';

const ICONS_BY_KIND = { field: 'soccer-field', tournament: 'trophy-outline' };
const UNLISTED_TEXT = "Players can't open this yet";

/** `value` is the id of one of `targets`. */
export function TargetInput({ targets, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedTarget = targets.find(({ id }) => id === value);

  function selectTarget(id) {
    onChange(id);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label="A tap opens"
        icon={ICONS_BY_KIND[selectedTarget.kind]}
        valueText={selectedTarget.name}
        hint={
          !selectedTarget.isListed &&
          `${UNLISTED_TEXT}, so the banner waits until they can.`
        }
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title="A tap opens"
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Stack gap="sm" role="radiogroup" aria-label="Field or tournament">
          {targets.map(({ id, kind, name, isListed }) => (
            <OptionCard
              key={id}
              title={name}
              subtitle={!isListed && UNLISTED_TEXT}
              icon={ICONS_BY_KIND[kind]}
              isSelected={id === value}
              onPress={() => selectTarget(id)}
            />
          ))}
        </Stack>
      </BottomSheet>
    </>
  );
}
