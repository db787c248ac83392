import {
  getErrorMessage,
  useGetMatchInvitationQuery,
  useJoinMatchByCodeMutation,
} from '../../../api';
import {
  Button,
  FormFooter,
  Notice,
  QueryState,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { AttendanceSummary } from '../components/AttendanceCard';
import { MatchOverview } from '../components/MatchOverview';

function getInvitationMessage({ isInLineUp, match, booker }) {
  if (isInLineUp) {
    return "You're already in this match's line-up.";
  }
  return match.status === 'scheduled'
    ? `${booker.nickname} invited you to play.`
    : 'This match no longer takes players.';
}

function JoinFooter({ code, isInLineUp, onJoined }) {
  const [joinMatchByCode, { error }] = useJoinMatchByCodeMutation();
  const [joinMatch, isJoining] = useAsyncAction(async () => {
    if (isInLineUp || (await joinMatchByCode({ code })).data) {
      onJoined();
    }
  });
  return (
    <FormFooter errorMessage={error && getErrorMessage(error)}>
      <Button
        requiresNetwork
        label={isInLineUp ? 'Open match' : "I'm in"}
        isLoading={isJoining}
        onPress={joinMatch}
      />
    </FormFooter>
  );
}

/** Opened by an invite link. The player joins only by pressing the button. */
export function MatchInvitationScreen({ navigation, route }) {
  const { code } = route.params;
  const query = useGetMatchInvitationQuery({ code });

  function renderInvitation(invitation) {
    const { match, booker, counts, isInLineUp } = invitation;
    return (
      <>
        <ScreenBody onRefresh={query.refetch}>
          <Notice tone="accent" message={getInvitationMessage(invitation)} />
          <MatchOverview match={match} organiser={booker} />
          <AttendanceSummary counts={counts} />
        </ScreenBody>
        {(isInLineUp || match.status === 'scheduled') && (
          <JoinFooter
            code={code}
            isInLineUp={isInLineUp}
            onJoined={() => navigation.replace('Match', { matchId: match.id })}
          />
        )}
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Match invitation" />
      <QueryState query={query}>{renderInvitation}</QueryState>
    </Screen>
  );
}
