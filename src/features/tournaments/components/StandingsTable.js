import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { Card, Row, Stack, Text, Touchable } from '../../../components';
import { createStylesHook, MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { Crest } from '../../teams/components/Crest';
import {
  describeDeduction,
  formatSignedNumber,
  isOwnTeam,
  listEntries,
  TIE_BREAK_DESCRIPTIONS,
} from '../tournamentLabels';

// Below this width, at the standard font size, the optional columns are left out.
const FULL_TABLE_MIN_WIDTH = 310;
const COLUMNS = [
  { title: 'P', key: 'matchCount', width: 20 },
  { title: 'W', key: 'winCount', width: 20, isOptional: true },
  { title: 'D', key: 'drawCount', width: 20, isOptional: true },
  { title: 'L', key: 'lossCount', width: 20, isOptional: true },
  { title: 'GD', key: 'goalDifference', width: 32, format: formatSignedNumber },
  { title: 'Pts', key: 'points', width: 32, variant: 'row' },
];

function useColumns() {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= FULL_TABLE_MIN_WIDTH;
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
        {row.deductedPoints > 0 && ' *'}
      </Text>
      {columns.map(({ key, format = String, variant, style }) => (
        <Text key={key} variant={variant} align="center" style={style}>
          {format(row[key])}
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
      deduction => `* ${describeDeduction(deduction)}: ${deduction.reason}`,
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
