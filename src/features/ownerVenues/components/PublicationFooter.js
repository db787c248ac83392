import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useSetComplexPublicationMutation } from '../../../api';
import {
  Button,
  ConfirmSheet,
  FormFooter,
  Notice,
  Text,
} from '../../../components';
import { showToast } from '../../../store/toastSlice';
import { useComplexMutation } from '../useComplexMutation';

/** Returns what the owner must do before publishing, or null. */
function describeMissingSteps({ completedSteps }) {
  const hasField = completedSteps.includes('field');
  if (completedSteps.includes('payout')) {
    return hasField ? null : 'Add a field first.';
  }
  return hasField
    ? 'Connect your bank first.'
    : 'Connect your bank and add a field first.';
}

export function PublicationFooter({ complex }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const setComplexPublication = useComplexMutation(
    useSetComplexPublicationMutation,
  );
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const missingStepsText = describeMissingSteps(complex);

  const setPublication = isPublished =>
    setComplexPublication({
      complexId: complex.id,
      publicationRequest: { isPublished },
    });

  async function publishComplex() {
    await setPublication(true);
    dispatch(showToast('Published. Players can book now.'));
    navigation.popTo('Tabs');
  }

  return (
    <FormFooter>
      {complex.status === 'published' ? (
        <Button
          requiresNetwork
          variant="danger"
          label="Hide from players"
          onPress={() => setOpenSheet('hide')}
        />
      ) : (
        <>
          {missingStepsText && (
            <Text variant="detail" color="muted" align="center">
              {missingStepsText}
            </Text>
          )}
          <Button
            requiresNetwork
            label="Publish"
            isDisabled={Boolean(missingStepsText)}
            onPress={() => setOpenSheet('publish')}
          />
        </>
      )}
      <ConfirmSheet
        isVisible={openSheet === 'publish'}
        title={`Publish ${complex.name}?`}
        message="Players will find it and can book any free time straight away."
        confirmLabel="Publish now"
        onConfirm={publishComplex}
        onClose={closeSheet}
      >
        {!complex.completedSteps.includes('bookings') && (
          <Notice
            tone="warning"
            message="Your schedule is empty. Enter your phone and weekly customers first, or players could take their times."
          />
        )}
      </ConfirmSheet>
      <ConfirmSheet
        isVisible={openSheet === 'hide'}
        isDestructive
        title={`Hide ${complex.name}?`}
        message="Players won't find or book it until you publish again. Existing bookings stay."
        confirmLabel="Hide complex"
        onConfirm={() => setPublication(false)}
        onClose={closeSheet}
      />
    </FormFooter>
  );
}
