import { View } from 'react-native';
import {
  Avatar,
  Card,
  Pill,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { useSheetSelection } from '../../../hooks/useSheetSelection';
import { createStylesHook, spacing } from '../../../theme';
import { describeShare, getSharePill, hasCashAction } from '../shareLabels';
import { CashSheet } from './CashSheet';

function ShareRow({ share, split, onPress, style }) {
  const styles = useStyles();
  const content = (
    <Row gap="md" style={[styles.row, style]}>
      <Avatar user={share.user} />
      <Stack fill gap="xs">
        <Row wrap gap="xs" justify="space-between">
          <Text variant="row" style={styles.name}>
            {share.user.nickname}
          </Text>
          <Pill {...getSharePill(share, split)} />
        </Row>
        <Text variant="detail" color="muted">
          {describeShare(share, split.currency)}
        </Text>
      </Stack>
    </Row>
  );
  return hasCashAction(share) ? (
    <Touchable onPress={onPress}>{content}</Touchable>
  ) : (
    <View accessible>{content}</View>
  );
}

/** Who has paid. A row that has cash to record or undo opens a sheet. */
export function ShareList({ matchId, split }) {
  const styles = useStyles();
  // A copy, so that the sheet keeps the amount that it opened with.
  const selection = useSheetSelection();
  return (
    <Card isFlush>
      {split.shares.map((share, index) => (
        <ShareRow
          key={share.user.id}
          share={share}
          split={split}
          onPress={() => selection.open(share)}
          style={index > 0 && styles.divided}
        />
      ))}
      {selection.item && (
        <CashSheet
          share={selection.item}
          isVisible={selection.isVisible}
          matchId={matchId}
          currency={split.currency}
          onClose={selection.close}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { padding: spacing.md },
  name: { flexShrink: 1 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
