import { useInviteToTeamMutation } from '../../../api';
import {
  Button,
  ListRow,
  Pill,
  RowCard,
  SectionHeader,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { Crest } from '../../teams/components/Crest';
import { describeRoster } from '../../teams/teamLabels';

function InviteButton({ team, username }) {
  const [inviteToTeam] = useInviteToTeamMutation();
  const [invitePlayer, isInviting] = useAsyncAction(() =>
    inviteToTeam({
      teamId: team.id,
      teamInvitationRequest: { username },
    }).unwrap(),
  );
  return (
    <Button
      isCompact
      requiresNetwork
      label="Invite"
      aria-label={`Invite to ${team.name}`}
      isLoading={isInviting}
      onPress={invitePlayer}
    />
  );
}

/** Renders nothing unless the viewer captains a team that `player` is not in. */
export function PlayerInviteSection({ player }) {
  if (player.invitableTeams.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Invite to your team" icon="account-plus-outline" />
      <RowCard>
        {player.invitableTeams.map(({ team, isInvited }) => (
          <ListRow
            key={team.id}
            leading={<Crest team={team} />}
            title={team.name}
            subtitle={describeRoster(team)}
            trailing={
              isInvited ? (
                <Pill label="Invited" tone="success" icon="check" />
              ) : (
                <InviteButton team={team} username={player.username} />
              )
            }
          />
        ))}
      </RowCard>
    </>
  );
}
