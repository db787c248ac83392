import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Card, Stack, Text } from '../../../components';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { formatDate } from '../../../utils/time';
import { formatTimeLeft } from '../../results/resultLabels';
import { StarInput } from './StarInput';

/** Opens the rating of `match`, with the tapped stars filled in. */
export function RatingPrompt({ match, secondsLeft, points }) {
  const navigation = useNavigation();
  const hasField = match.bookingId !== null;
  const openRating = stars =>
    navigation.navigate('RateMatch', { matchId: match.id, stars });
  return (
    <Card isHighlighted style={hasField && styles.withStars}>
      <Stack>
        <Text variant="row">
          {hasField ? 'How was the field?' : 'Who played well?'}
        </Text>
        <Text variant="detail" color="muted">
          {joinDetails(
            formatDate(match.start, 'EEEE'),
            formatTimeLeft(secondsLeft),
            `+${points} points`,
          )}
        </Text>
      </Stack>
      {hasField ? (
        <StarInput value={null} onChange={openRating} />
      ) : (
        <Button
          isCompact
          icon="thumb-up-outline"
          label="Give thumbs up"
          onPress={openRating}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  withStars: { gap: 0, paddingBottom: spacing.xs },
});
