import { Card, Row } from '../../../components';
import { createStylesHook, spacing } from '../../../theme';
import { useAccount } from '../../account/useAccount';
import { PlayerRow } from './PlayerRow';

/** A roster-sized list, with the user's own row marked. An accessory may be a control. */
export function PlayerList({ users, renderAccessory }) {
  const styles = useStyles();
  const account = useAccount();
  return (
    <Card isFlush>
      {users.map((user, index) => {
        const isSelf = user.id === account.id;
        return (
          <Row
            key={user.id}
            style={[
              styles.row,
              index > 0 && styles.divided,
              isSelf && styles.own,
            ]}
          >
            <PlayerRow
              user={user}
              title={isSelf ? `${user.nickname} (you)` : user.nickname}
              trailing={false}
              style={[styles.player, isSelf && styles.ownPlayer]}
            />
            {renderAccessory(user)}
          </Row>
        );
      })}
    </Card>
  );
}

const OWN_EDGE_WIDTH = 3;

const useStyles = createStylesHook(colors => ({
  row: { paddingRight: spacing.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  own: {
    borderLeftWidth: OWN_EDGE_WIDTH,
    borderLeftColor: colors.primary,
    backgroundColor: colors.accentTint,
  },
  player: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
  ownPlayer: { paddingLeft: spacing.md - OWN_EDGE_WIDTH },
}));
