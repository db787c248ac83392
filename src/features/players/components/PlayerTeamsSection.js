import { Notice, SectionHeader } from '../../../components';
import { TeamCard } from '../../teams/components/TeamCard';

export function PlayerTeamsSection({ player }) {
  return (
    <>
      <SectionHeader title="Plays for" icon="shield-account" />
      {player.teams.map(team => (
        <TeamCard key={team.id} team={team} playerId={player.id} />
      ))}
      {player.teams.length === 0 && (
        <Notice tone="neutral" message="Not in a team yet." />
      )}
    </>
  );
}
