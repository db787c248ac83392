import { useNavigation } from '@react-navigation/native';
import { useGetFieldQuery, useGetSlotGridQuery } from '../../../api';
import { SelectField } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { formatPeriod } from '../../../utils/time';
import { FORMAT_LABELS, formatFieldName } from '../../fields/fieldLabels';
import { areOverlapping } from '../../fields/slots';

function formatTotal(grid, period, currency) {
  const total = grid.days
    .flatMap(day => day.slots)
    .filter(slot => areOverlapping(slot, period))
    .reduce((sum, slot) => sum + slot.price + slot.fee, 0);
  return `${formatMoney(total, currency)} with the fee, split between the two teams`;
}

/** Shows the chosen `period`, and opens the field search to change it. */
export function SlotField({ period, error }) {
  const navigation = useNavigation();
  const queryArguments = [{ fieldId: period?.fieldId }, { skip: !period }];
  const field = useGetFieldQuery(...queryArguments).currentData;
  const grid = useGetSlotGridQuery(...queryArguments).currentData;
  const lines = [
    period && formatPeriod(period),
    field && formatFieldName(field),
  ];
  return (
    <SelectField
      label="Field and time"
      icon="calendar-blank-outline"
      placeholder="Pick a slot"
      valueText={period && lines.filter(Boolean).join('\n')}
      hint={
        field &&
        grid &&
        joinDetails(
          FORMAT_LABELS[field.format],
          formatTotal(grid, period, field.currency),
        )
      }
      error={error}
      onPress={() => navigation.navigate('ChallengeSlotSearch')}
    />
  );
}
