import { useNavigation } from '@react-navigation/native';
import { Card, Icon, Pill, Row, Stack, Text } from '../../../components';
import { formatCount } from '../../../utils/text';
import { useAccount } from '../../account/useAccount';
import { Crest } from './Crest';

export const describeRoster = team =>
  team.isGhost ? 'Not on Kickslot' : formatCount(team.memberCount, 'player');

/**
 * Opens the team. The Captain tag refers to `playerId`, or to the user without it. `children` go
 * before the chevron, and must not be controls.
 */
export function TeamCard({ team, playerId, children }) {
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
        {children}
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Card>
  );
}
