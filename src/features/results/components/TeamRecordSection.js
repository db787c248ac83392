import { useGetTeamRecordQuery } from '../../../api';
import {
  QueryState,
  Row,
  Skeleton,
  SkeletonBlock,
  StatTiles,
  Text,
} from '../../../components';
import { RecentForm } from './RecentForm';

function TeamRecord({ record }) {
  return (
    <>
      <StatTiles
        stats={[
          { label: 'Played', value: record.played },
          { label: 'Won', value: record.wins },
          { label: 'Drawn', value: record.draws },
          { label: 'Lost', value: record.losses },
        ]}
      />
      {record.played > 0 && (
        <Row wrap justify="space-between">
          <Text color="muted">
            {record.goalsFor} scored · {record.goalsAgainst} conceded
          </Text>
          <RecentForm outcomes={record.form} size={22} />
        </Row>
      )}
    </>
  );
}

export function TeamRecordSection({ team }) {
  const query = useGetTeamRecordQuery({ teamId: team.id });
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={64} />
    </Skeleton>
  );
  return (
    <QueryState query={query} skeleton={skeleton}>
      {record => <TeamRecord record={record} />}
    </QueryState>
  );
}
