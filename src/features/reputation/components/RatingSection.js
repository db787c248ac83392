import { useGetMatchRatingQuery } from '../../../api';
import { Notice } from '../../../components';
import { formatCount, joinDetails } from '../../../utils/text';
import { RatingPrompt } from './RatingPrompt';

/** The prompt to rate a finished match, or the user's own rating. */
export function RatingSection({ match }) {
  const { currentData: rating } = useGetMatchRatingQuery(
    { matchId: match.id },
    { skip: match.status !== 'finished' },
  );
  if (rating?.status === 'open') {
    return <RatingPrompt match={match} {...rating} />;
  }
  if (rating?.status !== 'rated') {
    return null;
  }
  const { facilityStars, thumbsUp } = rating;
  return (
    <Notice
      tone="success"
      icon="check-circle-outline"
      message={joinDetails(
        'You rated this match',
        facilityStars && formatCount(facilityStars, 'star'),
        thumbsUp.length > 0 &&
          formatCount(thumbsUp.length, 'thumbs up', 'thumbs up'),
      )}
    />
  );
}
