import { useNavigation } from '@react-navigation/native';
import { ListRow, Row, Stack } from '../../../components';
import { formatCount, joinDetails } from '../../../utils/text';
import { Crest } from '../../teams/components/Crest';

/** Opens the team. `children` are controls beside it. */
export function EntryRow({ team, note, children }) {
  const navigation = useNavigation();
  const size = team.isGhost
    ? 'Not on Kickslot'
    : formatCount(team.memberCount, 'player');
  return (
    <Row gap="xs">
      <Stack fill>
        <ListRow
          leading={<Crest team={team} size={36} />}
          title={team.name}
          subtitle={joinDetails(note, size)}
          trailing={children ? false : undefined}
          onPress={() => navigation.push('Team', { teamId: team.id })}
        />
      </Stack>
      {children}
    </Row>
  );
}
