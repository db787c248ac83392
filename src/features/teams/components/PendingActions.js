import { StyleSheet } from 'react-native';
import {
  useAcceptPendingMembershipMutation,
  useDiscardPendingMembershipMutation,
} from '../../../api';
import { Button, Row } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

/** Declines or withdraws the invitation or request of `userId` in `teamId`. */
export function DiscardPendingButton({ teamId, userId, ...props }) {
  const [discardPendingMembership] = useDiscardPendingMembershipMutation();
  const [discardPending, isDiscarding] = useAsyncAction(() =>
    discardPendingMembership({ teamId, userId }).unwrap(),
  );
  return (
    <Button
      isCompact
      requiresNetwork
      variant="secondary"
      isLoading={isDiscarding}
      onPress={discardPending}
      {...props}
    />
  );
}

/** Accept and Decline, for whoever must answer. `subject` names the other party. */
export function PendingActions({ teamId, userId, subject }) {
  const [acceptPendingMembership] = useAcceptPendingMembershipMutation();
  const [acceptPending, isAccepting] = useAsyncAction(() =>
    acceptPendingMembership({ teamId, userId }).unwrap(),
  );
  return (
    <Row>
      <DiscardPendingButton
        teamId={teamId}
        userId={userId}
        label="Decline"
        aria-label={`Decline ${subject}`}
        isDisabled={isAccepting}
        style={styles.button}
      />
      <Button
        isCompact
        requiresNetwork
        label="Accept"
        aria-label={`Accept ${subject}`}
        isLoading={isAccepting}
        onPress={acceptPending}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
