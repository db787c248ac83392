import { StyleSheet } from 'react-native';
import { Avatar, Card, Row, Stack, Text } from '../../../components';
import { spacing } from '../../../theme';

/** `rank` is null for a user without points. Other props go to Card. */
export function RankingRow({ rank, user, title, subtitle, points, ...props }) {
  return (
    <Card accessible {...props} style={[styles.card, props.style]}>
      <Row gap="md">
        <Text variant="label" color="muted" align="center" style={styles.rank}>
          {rank?.toLocaleString('en') ?? '–'}
        </Text>
        <Avatar user={user} size={38} />
        <Stack fill>
          <Text variant="row" numberOfLines={2}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="detail" color="muted">
              {subtitle}
            </Text>
          )}
        </Stack>
        <Text variant="section" color="accent">
          {points.toLocaleString('en')}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingLeft: spacing.sm },
  rank: { minWidth: spacing.xxl },
});
