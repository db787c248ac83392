import { Card, Row, Stack, Text } from '../../../components';
import { RingedAvatar } from './RingedAvatar';

// A longer bio goes under the row, where it has the card's full width.
const MAX_INLINE_BIO_LENGTH = 30;

/** Without `points`, the card has no popularity. */
export function ProfileCard({ user, subtitle, bio, points }) {
  const isBioInline = bio?.length <= MAX_INLINE_BIO_LENGTH;
  return (
    <Card>
      <Row gap="md">
        <RingedAvatar user={user} size={66} />
        <Stack fill gap="xs">
          <Text variant="heading" role="heading">
            {user.nickname}
          </Text>
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
          {isBioInline && <Text variant="detail">{bio}</Text>}
        </Stack>
        {points !== undefined && (
          <Stack accessible align="center">
            <Text variant="title" color="accent">
              {points.toLocaleString('en')}
            </Text>
            <Text variant="caption" color="muted">
              {points === 1 ? 'Point' : 'Points'}
            </Text>
          </Stack>
        )}
      </Row>
      {bio && !isBioInline ? <Text>{bio}</Text> : null}
    </Card>
  );
}
