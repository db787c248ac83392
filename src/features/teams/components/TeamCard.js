import { useNavigation } from '@react-navigation/native';
import { Card, Icon, Pill, Row, Stack, Text } from '../../../components';
import { useAccount } from '../../account/useAccount';
import { describeRoster } from '../teamLabels';
import { Crest } from './Crest';

/** Opens the team. The Captain tag refers to `playerId`, or to the user without it. */
export function TeamCard({ team, playerId }) {
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <Card onPress={() => navigation.push('Team', { teamId: team.id })}>
      <Row gap="md">
        <Crest team={team} size={48} />
        <Stack fill gap="xs">
          <Text variant="row">{team.name}</Text>
          <Row wrap>
            {team.captainId === (playerId ?? account.id) && (
              <Pill label="Captain" tone="accent" />
            )}
            {team.isGhost && <Pill label="Placeholder" icon="ghost-outline" />}
            <Text variant="detail" color="muted">
              {describeRoster(team)}
            </Text>
          </Row>
        </Stack>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Card>
  );
}
