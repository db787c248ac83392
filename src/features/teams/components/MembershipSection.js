import { useState } from 'react';
import { useRequestToJoinTeamMutation } from '../../../api';
import { Button, Card, Notice, Text } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAccount } from '../../account/useAccount';
import { InviteSheet } from './InviteSheet';
import { DiscardPendingButton, PendingActions } from './PendingActions';

function InviteButton({ team }) {
  const [isInviting, setIsInviting] = useState(false);
  return (
    <>
      <Button
        icon="account-plus-outline"
        label="Invite players"
        onPress={() => setIsInviting(true)}
      />
      <InviteSheet
        team={team}
        isVisible={isInviting}
        onClose={() => setIsInviting(false)}
      />
    </>
  );
}

function RequestButton({ teamId }) {
  const [requestToJoinTeam] = useRequestToJoinTeamMutation();
  const [requestToJoin, isRequesting] = useAsyncAction(() =>
    requestToJoinTeam({ teamId }).unwrap(),
  );
  return (
    <Button
      requiresNetwork
      icon="hand-wave-outline"
      label="Ask to join"
      isLoading={isRequesting}
      onPress={requestToJoin}
    />
  );
}

function describeClosedTeam(team) {
  if (team.isGhost) {
    return "This team isn't on Kickslot. An organiser added it so that its fixtures and results count.";
  }
  if (team.isDisbanded) {
    return 'This team has disbanded.';
  }
  return team.memberCount >= team.maxMemberCount
    ? `This team is full, with ${team.maxMemberCount} players.`
    : null;
}

/** The main action of a team's screen, which depends on the viewer's relation to the team. */
export function MembershipSection({ team }) {
  const account = useAccount();
  const pendingKey = { teamId: team.id, userId: account.id };
  switch (team.relation) {
    case 'captain':
      return <InviteButton team={team} />;
    case 'member':
      return null;
    case 'invited':
      return (
        <Card>
          <Text variant="row">You're invited to join this team</Text>
          <PendingActions {...pendingKey} subject={team.name} />
        </Card>
      );
    case 'requested':
      return (
        <Card>
          <Text variant="row">Request sent to the captain</Text>
          <DiscardPendingButton {...pendingKey} label="Withdraw request" />
        </Card>
      );
    default:
      return team.canRequestToJoin ? (
        <RequestButton teamId={team.id} />
      ) : (
        <Notice tone="neutral" message={describeClosedTeam(team)} />
      );
  }
}
