import {
  useGetDeletionPreviewQuery,
  useRequestDeletionCodeMutation,
} from '../../../api';
import {
  Notice,
  QueryState,
  Screen,
  ScreenBody,
  ScreenHeader,
  SubmitFooter,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { DeletionBlockers } from '../components/DeletionBlockers';
import { DeletionEffects } from '../components/DeletionEffects';

export function DeleteAccountScreen({ navigation }) {
  const query = useGetDeletionPreviewQuery();
  const [requestDeletionCode] = useRequestDeletionCodeMutation();
  const form = useApiForm({
    onSubmit: async () => {
      await requestDeletionCode().unwrap();
      navigation.navigate('DeletionCode');
    },
  });
  return (
    <Screen>
      <ScreenHeader title="Delete my account" />
      <QueryState query={query}>
        {({ blockers, blockerCount, erasedItems, keptItems }) => (
          <>
            <ScreenBody onRefresh={query.refetch}>
              <Notice
                tone="warning"
                icon="alert-outline"
                message={
                  blockerCount > 0
                    ? "You can't delete your account yet, because other people are counting on you."
                    : "Deletion is immediate and can't be undone. We'll email you a code to confirm it's you."
                }
              />
              {blockerCount > 0 && (
                <DeletionBlockers
                  blockers={blockers}
                  blockerCount={blockerCount}
                />
              )}
              <DeletionEffects
                title="What goes"
                icon="close-circle-outline"
                iconColor="error"
                items={erasedItems}
              />
              <DeletionEffects
                title="What stays, without your name"
                icon="archive-outline"
                iconColor="muted"
                items={keptItems}
              />
            </ScreenBody>
            <SubmitFooter
              form={form}
              label="Email me a code"
              variant="danger"
              isDisabled={blockerCount > 0}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
