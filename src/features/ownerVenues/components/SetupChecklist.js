import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useSkipSetupStepMutation } from '../../../api';
import { setComplexId } from '../../../store/settingsSlice';
import { showToast } from '../../../store/toastSlice';
import { SETUP_STEPS, findNextStep } from '../setupSteps';
import { useComplexMutation } from '../useComplexMutation';
import { SetupStepCard } from './SetupStepCard';

const PAYOUT_TEXTS_BY_STATUS = {
  pending: {
    description:
      "Not verified yet. If you sent your details, we'll tell you once they are confirmed.",
    actionLabel: 'Continue connecting',
  },
  rejected: {
    description: "Our payment provider couldn't verify your details.",
    actionLabel: 'Try again',
  },
  verified: { description: 'Verified. Deposits are paid out to this account.' },
};

/** Returns the function that opens each step, for the steps that can be opened now. */
function useStepHandlers(complex) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const complexId = complex.id;
  const fieldId = complex.fields.find(({ isActive }) => isActive)?.id;

  function openTab(screen) {
    dispatch(setComplexId(complexId));
    navigation.popTo('Tabs', { screen });
  }

  function openSchedule() {
    openTab('Schedule');
    if (complex.status === 'draft') {
      dispatch(
        showToast('Add your bookings here, then publish from Dashboard.'),
      );
    }
  }

  return {
    complex: () => navigation.navigate('ComplexForm', { complexId }),
    ...(complex.payoutStatus !== 'verified' && {
      payout: () => navigation.navigate('PayoutAccount', { complexId }),
    }),
    field: () =>
      fieldId
        ? openTab('OwnerFields')
        : navigation.navigate('FieldForm', { complexId }),
    ...(fieldId && {
      photos: () => navigation.navigate('FieldPhotos', { fieldId }),
      prices: () => navigation.navigate('PricingRules', { fieldId }),
      bookings: openSchedule,
    }),
  };
}

export function SetupChecklist({ complex }) {
  const handlersByStep = useStepHandlers(complex);
  const skipSetupStep = useComplexMutation(useSkipSetupStepMutation);
  const nextStep = findNextStep(complex);
  return SETUP_STEPS.map(step => (
    <SetupStepCard
      key={step.key}
      step={
        step.key === 'payout'
          ? { ...step, ...PAYOUT_TEXTS_BY_STATUS[complex.payoutStatus] }
          : step
      }
      isCompleted={complex.completedSteps.includes(step.key)}
      isNext={step === nextStep}
      onOpen={handlersByStep[step.key]}
      onSkip={() =>
        skipSetupStep({
          complexId: complex.id,
          skipStepRequest: { step: step.key },
        })
      }
    />
  ));
}
