import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { api, useCompleteOnboardingMutation } from '../../../api';
import {
  Button,
  describeFormErrors,
  FormFooter,
  Row,
  ScreenBody,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { spacing } from '../../../theme';
import { ProfileStep } from './ProfileStep';
import { RegionStep } from './RegionStep';
import { RoleStep } from './RoleStep';

// The inputs that the server can refuse come last, where their errors are visible.
const ONBOARDING_STEPS = [RoleStep, RegionStep, ProfileStep];

/** An admin's role is already set. */
export const listOnboardingSteps = role =>
  ONBOARDING_STEPS.filter(step => role !== 'admin' || step !== RoleStep);

export function OnboardingForm({ regions, steps, stepIndex, onStepChange }) {
  const dispatch = useDispatch();
  const [completeOnboarding] = useCompleteOnboardingMutation();
  const form = useApiForm({
    defaultValues: {
      role: 'player',
      regionId: null,
      nickname: '',
      username: '',
      confirmsAge: false,
      acceptsTerms: false,
    },
    onSubmit: async onboardingRequest => {
      const account = await completeOnboarding({ onboardingRequest }).unwrap();
      await dispatch(
        api.util.upsertQueryData('getAccount', undefined, account),
      );
    },
  });
  const regionId = useWatch({ control: form.control, name: 'regionId' });
  const Step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;
  const showPreviousStep = useCallback(
    () => onStepChange(stepIndex - 1),
    [onStepChange, stepIndex],
  );
  useHardwareBack(stepIndex > 0 ? showPreviousStep : null);

  return (
    <>
      <ScreenBody key={stepIndex} style={styles.body}>
        <Step form={form} regions={regions} />
      </ScreenBody>
      <FormFooter
        errorMessage={
          form.formState.errors.regionId?.message ??
          (isLastStep ? describeFormErrors(form) : form.formError)
        }
      >
        <Row>
          {stepIndex > 0 && (
            <Button
              label="Back"
              variant="secondary"
              onPress={showPreviousStep}
            />
          )}
          <Button
            label={isLastStep ? 'Create account' : 'Continue'}
            isDisabled={Step === RegionStep && !regionId}
            isLoading={form.isSubmitting}
            requiresNetwork={isLastStep}
            onPress={
              isLastStep ? form.submitForm : () => onStepChange(stepIndex + 1)
            }
            style={styles.fill}
          />
        </Row>
      </FormFooter>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg },
  fill: { flex: 1 },
});
