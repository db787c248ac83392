import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useListRegionsQuery } from '../../../api';
import {
  Button,
  EmptyState,
  QueryState,
  Row,
  Screen,
} from '../../../components';
import { spacing } from '../../../theme';
import { useAccount } from '../../account/useAccount';
import { useSignOut } from '../../account/useSignOut';
import {
  OnboardingForm,
  listOnboardingSteps,
} from '../components/OnboardingForm';
import { StepDots } from '../components/StepDots';

export function OnboardingScreen() {
  const regionsQuery = useListRegionsQuery();
  const steps = listOnboardingSteps(useAccount().role);
  const [stepIndex, setStepIndex] = useState(0);
  const [signOut, isSigningOut] = useSignOut();
  const hasRegions = regionsQuery.currentData?.items.length > 0;
  return (
    <Screen>
      <Row justify="space-between" style={styles.header}>
        <View>
          {hasRegions && (
            <StepDots stepIndex={stepIndex} stepCount={steps.length} />
          )}
        </View>
        <Button
          label="Sign out"
          variant="text"
          isCompact
          isLoading={isSigningOut}
          onPress={signOut}
        />
      </Row>
      <QueryState query={regionsQuery}>
        {({ items }) =>
          hasRegions ? (
            <OnboardingForm
              regions={items}
              steps={steps}
              stepIndex={stepIndex}
              onStepChange={setStepIndex}
            />
          ) : (
            <EmptyState
              icon="soccer-field"
              title="Kickslot is not open yet"
              message="We're getting the first cities ready. Come back soon to finish signing up."
              actionLabel="Check again"
              onAction={regionsQuery.refetch}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingVertical: spacing.sm },
});
