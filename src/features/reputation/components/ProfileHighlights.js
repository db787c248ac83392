import { CardSkeleton, QueryState, StatTiles } from '../../../components';
import { MedalsSection } from './MedalsSection';

const listTiles = ({ goals, assists, yellow, red, minutes }) =>
  Object.entries({
    Goals: goals,
    Assists: assists,
    Cards: yellow + red,
    Minutes: minutes,
  }).map(([label, value]) => ({ label, value: value.toLocaleString('en') }));

/** The overall statistics and the medals of a profile `query`. */
export function ProfileHighlights({ query }) {
  return (
    <QueryState query={query} skeleton={<CardSkeleton count={1} />}>
      {profile => (
        <>
          <StatTiles stats={listTiles(profile.stats)} />
          <MedalsSection medals={profile.medals} />
        </>
      )}
    </QueryState>
  );
}
