import { useState } from 'react';
import { Avatar, Card, ListRow, Pill } from '../../../components';
import { createStylesHook, spacing } from '../../../theme';
import { describeShare, getSharePill, hasCashAction } from '../shareLabels';
import { CashSheet } from './CashSheet';

/** Who has paid. A row that has cash to record or undo opens a sheet. */
export function ShareList({ matchId, split }) {
  const styles = useStyles();
  // A copy, so that the sheet keeps the amount that it opened with.
  const [selection, setSelection] = useState(null);
  return (
    <Card isFlush>
      {split.shares.map((share, index) => (
        <ListRow
          key={share.user.id}
          leading={<Avatar user={share.user} />}
          title={share.user.nickname}
          subtitle={describeShare(share, split.currency)}
          trailing={<Pill {...getSharePill(share, split)} />}
          onPress={
            hasCashAction(share)
              ? () => setSelection({ share, isVisible: true })
              : undefined
          }
          style={[styles.row, index > 0 && styles.divided]}
        />
      ))}
      {selection && (
        <CashSheet
          {...selection}
          matchId={matchId}
          currency={split.currency}
          onClose={() => setSelection({ ...selection, isVisible: false })}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
