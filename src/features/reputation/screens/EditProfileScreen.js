import { useWatch } from 'react-hook-form';
import { useUpdateAccountMutation } from '../../../api';
import {
  Button,
  ChipGroup,
  DiscardGuard,
  FormField,
  FormTextField,
  ImageUploadBox,
  Screen,
  ScreenBody,
  ScreenHeader,
  Stack,
  SubmitFooter,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { NicknameField } from '../../account/components/NicknameField';
import { useAccount } from '../../account/useAccount';
import { RingedAvatar } from '../components/RingedAvatar';
import { FOOT_LABELS, POSITION_LABELS } from '../reputationLabels';

const MAX_BIO_LENGTH = 280;

/** Tapping the chosen chip clears it. */
function OptionalChoiceField({ labels, ...props }) {
  const options = Object.entries(labels).map(([value, label]) => ({
    value,
    label,
  }));
  return (
    <FormField {...props}>
      {({ value, onChange }) => (
        <ChipGroup
          label={props.label}
          options={options}
          value={value}
          onChange={choice => onChange(choice === value ? null : choice)}
        />
      )}
    </FormField>
  );
}

function PhotoField({ form, account }) {
  return (
    <FormField form={form} name="photo">
      {({ value, onChange }) => (
        <>
          <Stack align="center">
            <RingedAvatar user={{ ...account, photo: value }} size={88} />
            {value && (
              <Button
                isCompact
                variant="text"
                label="Remove photo"
                onPress={() => onChange(null)}
              />
            )}
          </Stack>
          <ImageUploadBox title="Profile photo" onUploaded={onChange} />
        </>
      )}
    </FormField>
  );
}

function PlayerFields({ form }) {
  const bio = useWatch({ control: form.control, name: 'bio' });
  return (
    <>
      <OptionalChoiceField
        form={form}
        name="position"
        label="Position"
        labels={POSITION_LABELS}
      />
      <OptionalChoiceField
        form={form}
        name="foot"
        label="Preferred foot"
        labels={FOOT_LABELS}
      />
      <FormTextField
        form={form}
        name="bio"
        label="Bio"
        placeholder="Will pass. Eventually."
        hint={`${bio.length} of ${MAX_BIO_LENGTH} characters`}
        multiline
        maxLength={MAX_BIO_LENGTH}
      />
    </>
  );
}

export function EditProfileScreen({ navigation }) {
  const account = useAccount();
  const [updateAccount] = useUpdateAccountMutation();
  const form = useApiForm({
    defaultValues: {
      photo: account.photo,
      nickname: account.nickname,
      position: account.position,
      foot: account.foot,
      bio: account.bio ?? '',
    },
    onSubmit: async ({ photo, ...values }) => {
      const accountUpdateRequest = { ...values, photoId: photo?.id ?? null };
      await updateAccount({ accountUpdateRequest }).unwrap();
      navigation.goBack();
    },
  });
  return (
    <Screen>
      <ScreenHeader title="Edit profile" />
      <ScreenBody>
        <Stack gap="xl">
          <PhotoField form={form} account={account} />
          <NicknameField form={form} />
          {account.role === 'player' && <PlayerFields form={form} />}
        </Stack>
      </ScreenBody>
      <SubmitFooter form={form} label="Save" />
      <DiscardGuard form={form} />
    </Screen>
  );
}
