import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCreateGuestRequestMutation } from '../../../api';
import {
  ActionBar,
  Button,
  ChipGroup,
  FormFooter,
  ListRow,
  Notice,
  ScreenBody,
  Stack,
  Text,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { spacing } from '../../../theme';
import { FORMAT_LABELS } from '../../fields/fieldLabels';
import {
  describeOpenings,
  formatGuestCost,
  formatGuestPosition,
  listOpenPositions,
} from '../matchDayLabels';
import { DiscardRequestButton } from './DiscardRequestButton';
import { MatchOverview } from './MatchOverview';

const NOTICES = {
  pending: {
    tone: 'warning',
    icon: 'clock-outline',
    message: "Request sent. We'll tell you when the organiser answers.",
  },
  accepted: {
    tone: 'success',
    icon: 'check',
    message: "You're in as a guest.",
  },
  declined: {
    tone: 'neutral',
    message: "The organiser didn't take you this time.",
  },
  closed: { tone: 'neutral', message: 'This match no longer needs players.' },
};
const WITHDRAWALS = {
  pending: {
    title: 'Withdraw your request?',
    message: 'You can ask again while a place is open.',
    confirmLabel: 'Withdraw',
  },
  accepted: {
    title: 'Leave this match?',
    message:
      "You leave its line-up and chat, and your place goes to someone else. Anything you've paid stays on the organiser's list.",
    confirmLabel: 'Leave',
  },
};

/** Returns `accepted`, `member`, `closed`, `pending`, `declined` or `open`. */
function getOfferState({ ownRequest, isInLineUp, match, playerCount }) {
  if (isInLineUp) {
    return ownRequest?.status === 'accepted' ? 'accepted' : 'member';
  }
  if (match.status !== 'scheduled' || playerCount === 0) {
    return 'closed';
  }
  return ['pending', 'declined'].includes(ownRequest?.status)
    ? ownRequest.status
    : 'open';
}

function RequestBar({ vacancy, isGoalkeeper }) {
  const [createGuestRequest] = useCreateGuestRequestMutation();
  const [sendRequest, isRequesting] = useAsyncAction(() =>
    createGuestRequest({
      vacancyId: vacancy.id,
      guestJoinRequest: { isGoalkeeper, expectedCost: vacancy.cost },
    }).unwrap(),
  );
  return (
    <ActionBar
      caption={formatGuestPosition(isGoalkeeper)}
      value={formatGuestCost(vacancy.cost, vacancy.currency)}
    >
      <Button
        requiresNetwork
        label="Ask to join"
        isLoading={isRequesting}
        onPress={sendRequest}
      />
    </ActionBar>
  );
}

function ParticipantFooter({ vacancy, state }) {
  const navigation = useNavigation();
  const { match } = vacancy;
  return (
    <FormFooter>
      {vacancy.isInLineUp && (
        <Button
          label="Open match"
          onPress={() => navigation.popTo('Match', { matchId: match.id })}
        />
      )}
      {WITHDRAWALS[state] && match.status === 'scheduled' && (
        <DiscardRequestButton
          vacancyId={vacancy.id}
          userId={vacancy.ownRequest.user.id}
          label={state === 'pending' ? 'Withdraw request' : 'Leave match'}
          confirmation={WITHDRAWALS[state]}
        />
      )}
    </FormFooter>
  );
}

/** A vacancy as shown to anyone who does not manage it. */
export function VacancyOffer({ vacancy, onRefresh }) {
  const [prefersGoalkeeper, setPrefersGoalkeeper] = useState(false);
  const state = getOfferState(vacancy);
  const positions = listOpenPositions(vacancy);
  const isGoalkeeper = positions.includes(prefersGoalkeeper)
    ? prefersGoalkeeper
    : positions[0];
  const cost = WITHDRAWALS[state] ? vacancy.ownRequest.cost : vacancy.cost;
  return (
    <>
      <ScreenBody onRefresh={onRefresh}>
        <Notice {...NOTICES[state]} />
        <MatchOverview match={vacancy.match} organiser={vacancy.publisher}>
          <ListRow
            icon="account-search"
            title={describeOpenings(vacancy)}
            subtitle={FORMAT_LABELS[vacancy.format]}
          />
          {state === 'open' && (
            <Stack style={styles.positions}>
              <ChipGroup
                label="I'd play"
                options={positions.map(value => ({
                  value,
                  label: formatGuestPosition(value),
                }))}
                value={isGoalkeeper}
                onChange={setPrefersGoalkeeper}
              />
            </Stack>
          )}
        </MatchOverview>
        <Text variant="detail" color="muted">
          Guests join this match's line-up, chat, statistics and ratings, not
          the team.{' '}
          {cost > 0
            ? `They pay at most ${formatGuestCost(cost, vacancy.currency)}, once the organiser asks for it.`
            : 'They play for free.'}
        </Text>
      </ScreenBody>
      {state === 'open' ? (
        <RequestBar vacancy={vacancy} isGoalkeeper={isGoalkeeper} />
      ) : (
        <ParticipantFooter vacancy={vacancy} state={state} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ positions: { paddingBottom: spacing.sm } });
