import { useGetMatchQuery } from '../../../api';
import {
  QueryState,
  SavedAtNote,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../../components';
import { useSavedQuery } from '../../../hooks/useSavedQuery';
import { MatchChatButton } from '../../chat/components/MatchChatButton';
import { MatchDaySection } from '../../matchDay/components/MatchDaySection';
import { RatingSection } from '../../reputation/components/RatingSection';
import { ResultSection } from '../../results/components/ResultSection';
import { FixtureSection } from '../../tournaments/components/FixtureSection';
import { LineUpSection } from '../components/LineUpSection';
import { MatchDetailsSection } from '../components/MatchDetailsSection';
import { MatchHero } from '../components/MatchHero';

export function MatchScreen({ route }) {
  const { matchId } = route.params;
  const query = useSavedQuery(
    `match:${matchId}`,
    useGetMatchQuery({ matchId }),
  );
  return (
    <Screen>
      <ScreenHeader title="Match">
        {query.currentData && <MatchChatButton match={query.currentData} />}
      </ScreenHeader>
      <QueryState query={query}>
        {match => (
          <ScreenBody onRefresh={query.refetch}>
            <MatchHero match={match} />
            <ResultSection match={match} />
            <RatingSection match={match} />
            <FixtureSection match={match} />
            <MatchDaySection match={match} />
            <MatchDetailsSection match={match} />
            <LineUpSection match={match} />
            <SavedAtNote query={query} />
          </ScreenBody>
        )}
      </QueryState>
    </Screen>
  );
}
