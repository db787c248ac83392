import { useState } from 'react';
import {
  Button,
  EmptyState,
  Notice,
  OptionCard,
  Stack,
} from '../../../components';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import {
  formatDate,
  formatDateTime,
  formatTime,
  getDatePart,
} from '../../../utils/time';

function OfferNotice({ offer, field }) {
  const { isTargetFree, targetStart } = offer;
  return isTargetFree ? (
    <Notice
      tone="success"
      icon="check-circle-outline"
      message="The same field and time are available."
    />
  ) : (
    <Notice
      tone="neutral"
      message={`${field.name} isn't free on ${formatDate(targetStart)} at ${formatTime(targetStart)}. Here are the nearest times.`}
    />
  );
}

/** `field` is the field of the booking that `offer` repeats. */
export function RebookingOffer({ offer, field, onBook, onShowGrid, onSearch }) {
  const { options } = offer;
  const [selectedStart, setSelectedStart] = useState(null);
  const selectedOption =
    options.find(option => option.start === selectedStart) ?? options[0];
  if (!selectedOption) {
    return (
      <EmptyState
        icon="calendar-remove-outline"
        tone="neutral"
        title="No free times"
        message={`${field.complex.name} has nothing like it free in the next 14 days.`}
        actionLabel="Find another field"
        onAction={onSearch}
      />
    );
  }
  const { fieldId, start, end } = selectedOption;
  return (
    <Stack gap="md">
      <OfferNotice offer={offer} field={field} />
      <Stack gap="sm" role="radiogroup" aria-label="Free times">
        {options.map(option => (
          <OptionCard
            key={option.start}
            title={formatDateTime(option.start)}
            subtitle={joinDetails(
              option.fieldName,
              `until ${formatTime(option.end)}`,
            )}
            trailingText={formatMoney(option.total, option.currency)}
            isSelected={option === selectedOption}
            onPress={() => setSelectedStart(option.start)}
          />
        ))}
      </Stack>
      <Stack gap="xs">
        <Button
          requiresNetwork
          label="Continue to checkout"
          trailingIcon="arrow-right"
          onPress={() => onBook({ fieldId, start, end })}
        />
        <Button
          isCompact
          variant="text"
          label="See all times"
          onPress={() => onShowGrid({ fieldId, date: getDatePart(start) })}
        />
      </Stack>
    </Stack>
  );
}
