import { differenceInMinutes } from 'date-fns';
import { useWatch } from 'react-hook-form';
import { useScheduleFixtureMutation } from '../../../api';
import {
  FormDateField,
  FormTextField,
  Notice,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { formatTime, getDatePart } from '../../../utils/time';
import { FormBody } from '../components/FormBody';
import { StepperField } from '../components/StepperField';

const getDefaultValues = ({ start, end, venueName }, today) => ({
  date: start ? getDatePart(start) : today,
  hour: start ? Number(formatTime(start).slice(0, 2)) : 19,
  minute: start ? Number(formatTime(start).slice(3)) : 0,
  durationMinutes: start ? differenceInMinutes(end, start) : 60,
  venueName: venueName ?? '',
});

const joinTime = (hour, minute) =>
  [hour, minute].map(part => String(part).padStart(2, '0')).join(':');

export function FixtureScheduleScreen({ navigation, route }) {
  const { match, today } = route.params;
  const [scheduleFixture] = useScheduleFixtureMutation();
  const form = useApiForm({
    defaultValues: getDefaultValues(match, today),
    async onSubmit({ hour, minute, ...values }) {
      await scheduleFixture({
        matchId: match.id,
        fixtureScheduleRequest: { ...values, time: joinTime(hour, minute) },
      }).unwrap();
      navigation.goBack();
    },
  });
  const chosenMinute = useWatch({ control: form.control, name: 'minute' });
  return (
    <Screen>
      <ScreenHeader title="Time and venue" subtitle={match.title} />
      <FormBody form={form} submitLabel="Save">
        <FormDateField
          form={form}
          name="date"
          label="Day"
          hint="For a match that was already played, pick that day."
        />
        <StepperField
          form={form}
          name="hour"
          label="Kick-off"
          max={23}
          formatValue={hour => joinTime(hour, chosenMinute)}
        />
        <StepperField
          form={form}
          name="minute"
          label="Minutes past the hour"
          max={55}
          step={5}
        />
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
        <Notice
          tone={match.bookingId ? 'warning' : 'info'}
          message={
            match.bookingId
              ? 'A change frees the slot reserved for this match, and reserves no new one. To take another of your slots, postpone the match and schedule its round.'
              : 'This reserves no slot. To use your own fields, schedule the round from Fixtures.'
          }
        />
      </FormBody>
    </Screen>
  );
}
