import { ListRow, RowCard } from '../../../components';
import { formatPeriod } from '../../../utils/time';
import { MatchHero } from '../../matches/components/MatchHero';
import { getVenueLabel } from '../../matches/matchLabels';
import { PlayerRow } from '../../players/components/PlayerRow';

/** A match as shown to a player outside its line-up. `children` are more rows. */
export function MatchOverview({ match, organiser, children }) {
  return (
    <>
      <MatchHero match={match} />
      <RowCard>
        {children}
        <ListRow
          icon="map-marker"
          title={getVenueLabel(match)}
          subtitle={match.start && formatPeriod(match)}
        />
        <PlayerRow user={organiser} subtitle="Organiser" />
      </RowCard>
    </>
  );
}
