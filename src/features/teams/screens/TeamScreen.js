import { useState } from 'react';
import { useGetTeamQuery } from '../../../api';
import {
  IconButton,
  QueryState,
  Screen,
  ScreenBody,
  ScreenHeader,
  Tabs,
} from '../../../components';
import { ChatButton } from '../../chat/components/ChatButton';
import { TeamMatchesSection } from '../../matches/components/TeamMatchesSection';
import { TeamRecordSection } from '../../results/components/TeamRecordSection';
import { ReportButton } from '../../safety/components/ReportButton';
import { LeaveTeamButton } from '../components/LeaveTeamButton';
import { MembershipSection } from '../components/MembershipSection';
import { RosterSection } from '../components/RosterSection';
import { TeamHero } from '../components/TeamHero';
import { isTeamMember } from '../teamRelations';

const TABS = [
  { value: 'roster', label: 'Roster' },
  { value: 'matches', label: 'Matches' },
];

function TeamTabs({ team }) {
  const [tab, setTab] = useState('roster');
  if (team.memberCount === 0) {
    return <TeamMatchesSection team={team} />;
  }
  return (
    <>
      <Tabs options={TABS} value={tab} onChange={setTab} />
      {tab === 'roster' ? (
        <>
          <RosterSection team={team} />
          {isTeamMember(team) && <LeaveTeamButton team={team} />}
        </>
      ) : (
        <TeamMatchesSection team={team} />
      )}
    </>
  );
}

export function TeamScreen({ navigation, route }) {
  const { teamId } = route.params;
  const query = useGetTeamQuery({ teamId });
  return (
    <Screen>
      <ScreenHeader title="Team">
        {query.currentData?.relation === 'captain' && (
          <IconButton
            icon="pencil-outline"
            label="Edit team"
            onPress={() => navigation.navigate('TeamForm', { teamId })}
          />
        )}
        {query.currentData && query.currentData.relation !== 'captain' && (
          <ReportButton targetKind="team" targetId={teamId} />
        )}
        {query.currentData && isTeamMember(query.currentData) && (
          <ChatButton conversationId={teamId} label="Team chat" />
        )}
      </ScreenHeader>
      <QueryState query={query}>
        {team => (
          <ScreenBody onRefresh={query.refetch}>
            <TeamHero team={team} />
            <TeamRecordSection team={team} />
            <MembershipSection team={team} />
            <TeamTabs team={team} />
          </ScreenBody>
        )}
      </QueryState>
    </Screen>
  );
}
