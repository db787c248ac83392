import {
  useCreateRatingMutation,
  useGetMatchQuery,
  useGetMatchRatingQuery,
} from '../../../api';
import {
  EmptyState,
  QueryState,
  Screen,
  ScreenHeader,
} from '../../../components';
import { RatingForm } from '../components/RatingForm';

const UNAVAILABLE_MESSAGES = {
  closed: 'Rating closes 72 hours after the match.',
  not_played: 'You can rate a match once it has been played.',
  not_participant: 'Only those who played can rate a match.',
};

const parseStars = stars => (/^[1-5]$/.test(stars) ? Number(stars) : null);

export function RateMatchScreen({ navigation, route }) {
  const { matchId, stars } = route.params;
  const matchQuery = useGetMatchQuery({ matchId });
  const ratingQuery = useGetMatchRatingQuery({ matchId });
  const [createRating, { data: sentRating }] = useCreateRatingMutation();

  function renderRating({ status, points, thumbsUp }) {
    if (status === 'rated') {
      const thumbsUpNote = thumbsUp.length
        ? ', and each thumbs up gave its player 1'
        : '';
      return (
        <EmptyState
          icon="thumb-up"
          title="Thanks for rating"
          message={`You earned ${points} popularity points${thumbsUpNote}.`}
          actionLabel="See the rankings"
          onAction={() => navigation.replace('Rankings')}
        />
      );
    }
    if (status !== 'open') {
      return (
        <EmptyState
          icon="star-off-outline"
          tone="neutral"
          title="Rating isn't open"
          message={UNAVAILABLE_MESSAGES[status]}
          actionLabel="Open match"
          onAction={() => navigation.popTo('Match', { matchId })}
        />
      );
    }
    return (
      <QueryState query={matchQuery}>
        {match => (
          <RatingForm
            match={match}
            initialStars={parseStars(stars)}
            points={points}
            onSubmit={ratingRequest => createRating({ ratingRequest }).unwrap()}
          />
        )}
      </QueryState>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Rate match"
        subtitle={matchQuery.currentData?.title}
      />
      <QueryState query={ratingQuery}>
        {rating => renderRating(sentRating ?? rating)}
      </QueryState>
    </Screen>
  );
}
