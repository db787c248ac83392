import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { Card, Row, Stack, Text, Touchable } from '../../../components';
import { useHasMinWidth } from '../../../hooks/useHasMinWidth';
import { createStylesHook, MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { Crest } from '../../teams/components/Crest';
import {
  formatDeductedPoints,
  formatNumber,
  formatSignedNumber,
  isOwnTeam,
  listEntries,
  TIE_BREAK_DESCRIPTIONS,
} from '../tournamentLabels';

// In a narrower window, the optional columns are left out.
const FULL_TABLE_MIN_WINDOW_WIDTH = 350;
const COLUMNS = [
  { title: 'P', width: 22, format: row => row.matchCount },
  { title: 'W', width: 22, format: row => row.winCount, isOptional: true },
  { title: 'D', width: 22, format: row => row.drawCount, isOptional: true },
  { title: 'L', width: 22, format: row => row.lossCount, isOptional: true },
  {
    title: 'GD',
    width: 32,
    format: row => formatSignedNumber(row.goalDifference),
  },
  { title: 'Pts', width: 36, format: formatPoints, variant: 'row' },
];

/** An asterisk refers to a deduction's note. */
function formatPoints({ points, deductedPoints }) {
  return `${formatNumber(points)}${deductedPoints > 0 ? '*' : ''}`;
}

function useColumns() {
  const { fontScale } = useWindowDimensions();
  const isWide = useHasMinWidth(FULL_TABLE_MIN_WINDOW_WIDTH);
  return COLUMNS.filter(column => isWide || !column.isOptional).map(column => ({
    ...column,
    style: { width: column.width * fontScale },
  }));
}

const describeRow = row =>
  `${row.position}. ${row.team.name}, ${formatCount(row.points, 'point')}. ` +
  `Played ${row.matchCount}, won ${row.winCount}, drawn ${row.drawCount}, ` +
  `lost ${row.lossCount}, goal difference ${row.goalDifference}`;

function StandingsRow({ row, columns, isOwn }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={describeRow(row)}
      onPress={() => navigation.push('Team', { teamId: row.team.id })}
      style={[styles.row, styles.teamRow, isOwn && styles.ownRow]}
    >
      <Text variant="label" align="center" style={styles.position}>
        {row.position}
      </Text>
      <Crest team={row.team} size={24} />
      <Text variant="label" numberOfLines={2} style={styles.name}>
        {row.team.name}
      </Text>
      {columns.map(({ title, format, variant, style }) => (
        <Text key={title} variant={variant} align="center" style={style}>
          {format(row)}
        </Text>
      ))}
    </Touchable>
  );
}

export function StandingsTable({ tournament }) {
  const styles = useStyles();
  const columns = useColumns();
  const notes = [
    `Ties: ${TIE_BREAK_DESCRIPTIONS[tournament.tieBreak]}.`,
    ...tournament.deductions.map(
      ({ team, points, reason }) =>
        `* ${team.name}, ${formatDeductedPoints(points)}: ${reason}`,
    ),
    ...listEntries(tournament, 'withdrawn').map(
      ({ team }) => `${team.name} withdrew, so their results don't count.`,
    ),
  ];
  return (
    <Stack gap="md">
      <Card isFlush>
        <Row aria-hidden gap={null} style={[styles.row, styles.header]}>
          <Text variant="caption" color="muted" style={styles.name}>
            Team
          </Text>
          {columns.map(({ title, style }) => (
            <Text
              key={title}
              variant="caption"
              color="muted"
              align="center"
              style={style}
            >
              {title}
            </Text>
          ))}
        </Row>
        {tournament.standings.map(row => (
          <StandingsRow
            key={row.team.id}
            row={row}
            columns={columns}
            isOwn={isOwnTeam(tournament, row.team)}
          />
        ))}
      </Card>
      <Stack gap="xs">
        {notes.map(note => (
          <Text key={note} variant="detail" color="muted">
            {note}
          </Text>
        ))}
      </Stack>
    </Stack>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderLeftWidth: 3,
    borderLeftColor: colors.transparent,
  },
  header: {
    paddingLeft: spacing.xl,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inset,
  },
  teamRow: {
    minHeight: MIN_TOUCH_SIZE,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  ownRow: {
    borderLeftColor: colors.primary,
    backgroundColor: colors.accentTint,
  },
  position: { minWidth: 26 },
  name: { flex: 1, minWidth: 0, marginLeft: spacing.sm },
}));
