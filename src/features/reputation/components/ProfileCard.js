import { Card, Row, Stack, Text } from '../../../components';
import { useHasMinWidth } from '../../../hooks/useHasMinWidth';
import { RingedAvatar } from './RingedAvatar';

// A longer bio goes under the row, where it has the card's full width.
const MAX_INLINE_BIO_LENGTH = 30;
// With a narrower window or a longer nickname, the points go under the nickname.
const POINTS_COLUMN_MIN_WINDOW_WIDTH = 360;
const MAX_SHORT_NICKNAME_LENGTH = 20;

function Points({ points, isColumn }) {
  const Container = isColumn ? Stack : Row;
  return (
    <Container accessible align={isColumn ? 'center' : 'baseline'}>
      <Text variant={isColumn ? 'title' : 'heading'} color="accent">
        {points.toLocaleString('en')}
      </Text>
      <Text variant="caption" color="muted">
        {points === 1 ? 'Point' : 'Points'}
      </Text>
    </Container>
  );
}

/** Without `points`, the card has no popularity. */
export function ProfileCard({ user, subtitle, bio, points }) {
  const isNicknameShort = user.nickname.length <= MAX_SHORT_NICKNAME_LENGTH;
  const hasPointsColumn =
    useHasMinWidth(POINTS_COLUMN_MIN_WINDOW_WIDTH) && isNicknameShort;
  const isBioInline =
    hasPointsColumn && Boolean(bio) && bio.length <= MAX_INLINE_BIO_LENGTH;
  const pointsElement = points !== undefined && (
    <Points points={points} isColumn={hasPointsColumn} />
  );
  return (
    <Card>
      <Row gap="md">
        <RingedAvatar user={user} size={66} />
        <Stack fill gap="xs">
          <Text
            variant={isNicknameShort ? 'heading' : 'section'}
            role="heading"
          >
            {user.nickname}
          </Text>
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
          {isBioInline && <Text variant="detail">{bio}</Text>}
          {!hasPointsColumn && pointsElement}
        </Stack>
        {hasPointsColumn && pointsElement}
      </Row>
      {bio && !isBioInline ? <Text>{bio}</Text> : null}
    </Card>
  );
}
