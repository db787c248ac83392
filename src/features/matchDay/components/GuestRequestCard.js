import { StyleSheet } from 'react-native';
import { useAcceptGuestRequestMutation } from '../../../api';
import { Button, Card, Row } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { joinDetails } from '../../../utils/text';
import { PlayerRow } from '../../players/components/PlayerRow';
import { formatGuestCost, formatGuestPosition } from '../matchDayLabels';
import { DiscardRequestButton } from './DiscardRequestButton';

function RequestAnswers({ vacancyId, user }) {
  const [acceptGuestRequest] = useAcceptGuestRequestMutation();
  const [acceptRequest, isAccepting] = useAsyncAction(() =>
    acceptGuestRequest({ vacancyId, userId: user.id }).unwrap(),
  );
  return (
    <Row>
      <DiscardRequestButton
        isCompact
        vacancyId={vacancyId}
        userId={user.id}
        label="Decline"
        aria-label={`Decline ${user.nickname}`}
        confirmation={{
          title: `Decline ${user.nickname}?`,
          message: "They can't ask to join this match again.",
          confirmLabel: 'Decline',
        }}
        style={styles.fill}
      />
      <Button
        label="Accept"
        aria-label={`Accept ${user.nickname}`}
        onPress={acceptRequest}
        isLoading={isAccepting}
        isCompact
        requiresNetwork
        style={styles.fill}
      />
    </Row>
  );
}

/** A pending request or an accepted guest. The row opens the player's profile. */
export function GuestRequestCard({ vacancy, request }) {
  const { user, status, isGoalkeeper, cost } = request;
  const isUpcoming = vacancy.match.status === 'scheduled';
  const isPending = status === 'pending';
  return (
    <Card>
      <Row wrap justify="flex-end">
        <PlayerRow
          user={user}
          subtitle={joinDetails(
            formatGuestPosition(isGoalkeeper),
            formatGuestCost(cost, vacancy.currency),
          )}
          trailing={isPending ? undefined : false}
          style={styles.player}
        />
        {isUpcoming && !isPending && (
          <DiscardRequestButton
            isCompact
            vacancyId={vacancy.id}
            userId={user.id}
            label="Remove"
            aria-label={`Remove ${user.nickname}`}
            confirmation={{
              title: `Remove ${user.nickname}?`,
              message:
                "They leave the line-up and the chat, and can't ask to join this match again.",
              confirmLabel: 'Remove',
            }}
          />
        )}
      </Row>
      {isUpcoming && isPending && (
        <RequestAnswers vacancyId={vacancy.id} user={user} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The button wraps under the player when it would leave them less than `flexBasis`.
  player: { flexGrow: 1, flexBasis: 160 },
});
