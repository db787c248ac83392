import { useWatch } from 'react-hook-form';
import {
  Button,
  DiscardGuard,
  FormField,
  FormTextField,
  ImageUploadBox,
  ScreenBody,
  Stack,
  SubmitFooter,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { ColorPicker } from './ColorPicker';
import { CrestRing } from './CrestRing';

const NEW_TEAM = { name: '', color: 'blue', crest: null };

/** `onSubmit(teamRequest)` calls the API. */
export function TeamForm({ team = NEW_TEAM, submitLabel, onSubmit }) {
  const form = useApiForm({
    defaultValues: { name: team.name, color: team.color, crest: team.crest },
    onSubmit: ({ name, color, crest }) =>
      onSubmit({ name, color, crestId: crest?.id ?? null }),
  });
  const previewTeam = useWatch({ control: form.control });

  return (
    <>
      <ScreenBody>
        <Stack gap="xl">
          <CrestRing team={previewTeam} />
          <FormTextField
            form={form}
            name="name"
            label="Team name"
            placeholder="e.g. North Wolves"
            autoCapitalize="words"
            maxLength={40}
          />
          <FormField form={form} name="color" label="Colour">
            {input => <ColorPicker {...input} />}
          </FormField>
          <FormField
            form={form}
            name="crest"
            label="Crest"
            hint="Without an image, the crest shows the team's initials and colour."
          >
            {({ value, onChange }) =>
              value ? (
                <Button
                  variant="secondary"
                  icon="image-remove"
                  label="Remove the image"
                  onPress={() => onChange(null)}
                />
              ) : (
                <ImageUploadBox title="Upload your own" onUploaded={onChange} />
              )
            }
          </FormField>
        </Stack>
      </ScreenBody>
      <SubmitFooter form={form} label={submitLabel} />
      <DiscardGuard form={form} />
    </>
  );
}
