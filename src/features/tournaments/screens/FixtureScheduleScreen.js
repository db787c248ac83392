import { differenceInMinutes } from 'date-fns';
import { useScheduleFixtureMutation } from '../../../api';
import {
  FormDateField,
  FormField,
  FormTextField,
  Notice,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { formatTime, getDatePart } from '../../../utils/time';
import { FormBody } from '../components/FormBody';
import { KickOffField } from '../components/KickOffField';
import { StepperField } from '../components/StepperField';

const getDefaultValues = ({ start, end, venueName }, today) => ({
  date: start ? getDatePart(start) : today,
  time: start ? formatTime(start) : '19:00',
  durationMinutes: start ? differenceInMinutes(end, start) : 60,
  venueName: venueName ?? '',
});

export function FixtureScheduleScreen({ navigation, route }) {
  const { match, today } = route.params;
  const [scheduleFixture] = useScheduleFixtureMutation();
  const form = useApiForm({
    defaultValues: getDefaultValues(match, today),
    async onSubmit(fixtureScheduleRequest) {
      await scheduleFixture({
        matchId: match.id,
        fixtureScheduleRequest,
      }).unwrap();
      navigation.goBack();
    },
  });
  return (
    <Screen>
      <ScreenHeader title="Time and venue" subtitle={match.title} />
      <FormBody form={form} submitLabel="Save">
        <Notice
          tone={match.bookingId ? 'warning' : 'info'}
          message={
            match.bookingId
              ? 'A change frees the slot reserved for this match, and reserves no new one. To take another of your slots, postpone the match and schedule its round.'
              : 'This reserves no slot. To use your own fields, schedule the round from Fixtures.'
          }
        />
        <FormDateField
          form={form}
          name="date"
          label="Day"
          hint="For a match that was already played, pick that day."
        />
        <FormField form={form} name="time">
          {input => <KickOffField {...input} />}
        </FormField>
        <StepperField
          form={form}
          name="durationMinutes"
          label="Minutes of play"
          min={10}
          max={180}
          step={10}
        />
        <FormTextField
          form={form}
          name="venueName"
          label="Venue"
          placeholder="Town park, pitch 2"
        />
      </FormBody>
    </Screen>
  );
}
