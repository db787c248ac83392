import { useScheduleRoundMutation } from '../../../api';
import {
  ChipGroup,
  EmptyState,
  FormDateField,
  FormField,
  Notice,
  QueryState,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { joinDetails } from '../../../utils/text';
import { HourField } from '../../ownerSchedule/components/HourField';
import { useComplexesQuery } from '../../ownerVenues/useComplexes';
import { FormBody } from '../components/FormBody';

const listFieldOptions = complexes =>
  complexes.flatMap(complex =>
    complex.fields
      .filter(({ isActive }) => isActive)
      .map(field => ({
        value: field.id,
        label: joinDetails(field.name, complexes.length > 1 && complex.name),
      })),
  );

function RoundScheduleForm({
  tournament,
  roundNumber,
  suggestedDate,
  options,
  onSaved,
}) {
  const [scheduleRound] = useScheduleRoundMutation();
  const form = useApiForm({
    defaultValues: {
      date: suggestedDate,
      startHour: 18,
      fieldIds: [options[0].value],
    },
    async onSubmit(roundScheduleRequest) {
      await scheduleRound({
        tournamentId: tournament.id,
        roundNumber,
        roundScheduleRequest,
      }).unwrap();
      onSaved();
    },
  });
  return (
    <FormBody form={form} submitLabel="Reserve slots">
      <FormDateField
        form={form}
        name="date"
        label="Day"
        minimumDate={tournament.today}
      />
      <FormField form={form} name="startHour">
        {input => (
          <HourField label="Earliest kick-off" maxHour={23} {...input} />
        )}
      </FormField>
      <FormField form={form} name="fieldIds" label="Fields">
        {input => (
          <ChipGroup isMultiple label="Fields" options={options} {...input} />
        )}
      </FormField>
      <Notice
        tone="info"
        message="Each match without a date takes the earliest free hour that suits both teams. The slots are reserved in your schedule, and the players are told."
      />
    </FormBody>
  );
}

export function RoundScheduleScreen({ navigation, route }) {
  const { tournament, roundName } = route.params;
  const query = useComplexesQuery();
  const options = listFieldOptions(query.currentData?.items ?? []);
  return (
    <Screen>
      <ScreenHeader
        title={`Schedule ${roundName}`}
        subtitle={tournament.name}
      />
      <QueryState query={query}>
        {() =>
          options.length === 0 ? (
            <EmptyState
              icon="soccer-field"
              title="You have no field to reserve"
              message="Add a field first, or open each match and set its time and venue by hand."
              actionLabel="Back to fixtures"
              onAction={navigation.goBack}
            />
          ) : (
            <RoundScheduleForm
              {...route.params}
              options={options}
              onSaved={navigation.goBack}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
