import { Pill, Text } from '../../../components';
import { createStylesHook } from '../../../theme';
import { PlayerList } from '../../players/components/PlayerList';
import { MemberMenu } from './MemberMenu';
import { PendingCard } from './PendingCard';
import { DiscardPendingButton } from './PendingActions';

const listPendingUsers = (team, kind) =>
  team.pendingMemberships
    .filter(pending => pending.kind === kind)
    .map(pending => pending.user);

export function RosterSection({ team }) {
  const styles = useStyles();
  const invitees = listPendingUsers(team, 'invitation');
  return (
    <>
      {listPendingUsers(team, 'request').map(user => (
        <PendingCard key={user.id} kind="request" team={team} user={user} />
      ))}
      <Text variant="caption" color="muted" role="heading">
        Players · {team.memberCount} of {team.maxMemberCount}
      </Text>
      <PlayerList
        users={team.members}
        renderAccessory={member =>
          member.id === team.captainId ? (
            <Pill label="Captain" tone="accent" style={styles.captainPill} />
          ) : (
            team.relation === 'captain' && (
              <MemberMenu team={team} member={member} />
            )
          )
        }
      />
      {invitees.length > 0 && (
        <>
          <Text variant="caption" color="muted" role="heading">
            Invited · {invitees.length}
          </Text>
          <PlayerList
            users={invitees}
            renderAccessory={user => (
              <DiscardPendingButton
                teamId={team.id}
                userId={user.id}
                variant="text"
                label="Withdraw"
                style={styles.withdrawButton}
                aria-label={`Withdraw the invitation to ${user.nickname}`}
              />
            )}
          />
        </>
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  // The user's own row has the same tint as the pill.
  captainPill: { borderWidth: 1, borderColor: colors.primary },
  withdrawButton: { paddingHorizontal: 0 },
}));
