import {
  Card,
  DiscardGuard,
  FormField,
  ScreenBody,
  SectionHeader,
  Stack,
  SubmitFooter,
  Text,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { StarInput } from './StarInput';
import { ThumbsUpPicker } from './ThumbsUpPicker';

const STAR_LABELS = ['Tap a star', 'Bad', 'Poor', 'Fine', 'Good', 'Excellent'];

/** `onSubmit(ratingRequest)` calls the API. */
export function RatingForm({ match, initialStars, points, onSubmit }) {
  const hasField = match.bookingId !== null;
  const form = useApiForm({
    defaultValues: {
      facilityStars: hasField ? initialStars : null,
      thumbsUp: [],
    },
    onSubmit: values => onSubmit({ matchId: match.id, ...values }),
  });
  return (
    <>
      <ScreenBody>
        {hasField && (
          <Card>
            <Stack>
              <Text variant="section" align="center">
                How was the field?
              </Text>
              <Text variant="detail" color="muted" align="center">
                {match.venueName}
              </Text>
            </Stack>
            <FormField form={form} name="facilityStars">
              {({ value, onChange }) => (
                <>
                  <StarInput value={value} onChange={onChange} size={44} />
                  <Text variant="label" color="accent" align="center">
                    {STAR_LABELS[value ?? 0]}
                  </Text>
                </>
              )}
            </FormField>
          </Card>
        )}
        <SectionHeader title="Who deserves a thumbs up?" icon="thumb-up" />
        <FormField form={form} name="thumbsUp">
          {input => <ThumbsUpPicker lineUp={match.lineUp} {...input} />}
        </FormField>
      </ScreenBody>
      <SubmitFooter
        form={form}
        errorMessage={
          form.formError ?? form.formState.errors.facilityStars?.message
        }
        label={`Send rating · +${points} points`}
      />
      <DiscardGuard form={form} />
    </>
  );
}
