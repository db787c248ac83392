import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  useCreateCampaignMutation,
  useUpdateCampaignMutation,
} from '../../../api';
import {
  Button,
  ChipGroup,
  describeFormErrors,
  DiscardGuard,
  FormDateField,
  FormField,
  FormFooter,
  FormTextField,
  ImageUploadBox,
  InputFrame,
  Row,
  ScreenBody,
  Stack,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { addDaysToDate } from '../../../utils/time';
import { useAccount } from '../../account/useAccount';
import { Banner } from './Banner';
import { TargetInput } from './TargetInput';

const DEFAULT_DAY_COUNT = 14;
const MAX_HEADLINE_LENGTH = 40;

/** Edits `campaign`, or creates one without it. */
export function CampaignForm({ campaign, targets, regions, today }) {
  const navigation = useNavigation();
  const account = useAccount();
  const [createCampaign] = useCreateCampaignMutation();
  const [updateCampaign] = useUpdateCampaignMutation();
  const [image, setImage] = useState(campaign?.image);
  const isDraftRef = useRef(false);
  const findTarget = id => targets.find(target => target.id === id);

  const form = useApiForm({
    defaultValues: {
      imageId: campaign?.image.id ?? null,
      headline: campaign?.headline ?? '',
      target: (
        campaign?.target ??
        targets.find(({ isListed }) => isListed) ??
        targets[0]
      ).id,
      regionIds: (campaign?.regions ?? [account.region]).map(({ id }) => id),
      startDate: campaign?.startDate ?? today,
      endDate: campaign?.endDate ?? addDaysToDate(today, DEFAULT_DAY_COUNT - 1),
    },
    async onSubmit(values) {
      const { kind, id } = findTarget(values.target);
      const campaignRequest = { ...values, target: { kind, id } };
      const isDraft = isDraftRef.current;
      const request = campaign
        ? updateCampaign({ campaignId: campaign.id, campaignRequest })
        : createCampaign({
            newCampaignRequest: { ...campaignRequest, isDraft },
          });
      await request.unwrap();
      navigation.goBack();
    },
  });
  const { headline, target, startDate } = useWatch({ control: form.control });

  function saveCampaign({ isDraft }) {
    isDraftRef.current = isDraft;
    form.submitForm();
  }

  return (
    <>
      <ScreenBody>
        <Stack gap="xl">
          <InputFrame label="How players see it on Home">
            <Banner
              image={image}
              headline={headline.trim() || 'Your headline'}
              targetName={findTarget(target).name}
            />
          </InputFrame>
          <FormField form={form} name="imageId">
            {({ onChange }) => (
              <ImageUploadBox
                title={image ? 'Change the photo' : 'Add a wide photo'}
                onUploaded={uploadedImage => {
                  setImage(uploadedImage);
                  onChange(uploadedImage.id);
                }}
              />
            )}
          </FormField>
          <FormTextField
            form={form}
            name="headline"
            label="Headline"
            placeholder="Weekday mornings from 20% off"
            hint={`${headline.length} of ${MAX_HEADLINE_LENGTH} characters`}
            maxLength={MAX_HEADLINE_LENGTH}
          />
          <FormField form={form} name="target">
            {input => <TargetInput targets={targets} {...input} />}
          </FormField>
          <FormField form={form} name="regionIds" label="Show to players in">
            {input => (
              <ChipGroup
                isMultiple
                label="Show to players in"
                options={regions.map(({ id, name }) => ({
                  value: id,
                  label: name,
                }))}
                {...input}
              />
            )}
          </FormField>
          <FormDateField
            form={form}
            name="startDate"
            label="First day"
            minimumDate={campaign ? undefined : today}
          />
          <FormDateField
            form={form}
            name="endDate"
            label="Last day"
            minimumDate={startDate}
          />
        </Stack>
      </ScreenBody>
      <FormFooter errorMessage={describeFormErrors(form)}>
        <Row>
          {!campaign && (
            <Button
              requiresNetwork
              variant="secondary"
              label="Save draft"
              isLoading={form.isSubmitting && isDraftRef.current}
              onPress={() => saveCampaign({ isDraft: true })}
            />
          )}
          <Stack fill>
            <Button
              requiresNetwork
              label={campaign ? 'Save changes' : 'Publish'}
              isLoading={form.isSubmitting && !isDraftRef.current}
              onPress={() => saveCampaign({ isDraft: false })}
            />
          </Stack>
        </Row>
      </FormFooter>
      <DiscardGuard form={form} />
    </>
  );
}
