import { useNavigation } from '@react-navigation/native';
import { Card, ListRow } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { PlayerRow } from '../../players/components/PlayerRow';
import { describeRoster } from '../teamLabels';
import { Crest } from './Crest';
import { PendingActions } from './PendingActions';

/** An invitation to the user, or a request to the user's team. */
export function PendingCard({ kind, team, user }) {
  const navigation = useNavigation();
  const isInvitation = kind === 'invitation';
  return (
    <Card>
      {isInvitation ? (
        <ListRow
          leading={<Crest team={team} />}
          title={team.name}
          subtitle={joinDetails('Invited you to join', describeRoster(team))}
          onPress={() => navigation.navigate('Team', { teamId: team.id })}
        />
      ) : (
        <PlayerRow user={user} subtitle={`Wants to join ${team.name}`} />
      )}
      <PendingActions
        teamId={team.id}
        userId={user.id}
        subject={isInvitation ? team.name : user.nickname}
      />
    </Card>
  );
}
