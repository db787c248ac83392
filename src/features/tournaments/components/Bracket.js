import { ScrollView, View } from 'react-native';
import { Row, Stack, Text } from '../../../components';
import { createStylesHook, radii, spacing } from '../../../theme';
import { FixtureCard } from './FixtureCard';

const CARD_WIDTH = 228;

/** A tie beside the two ties that feed it, so the tree aligns at any text size. */
function BracketNode({ tournament, rounds, roundIndex, tieIndex }) {
  const styles = useStyles();
  return (
    <Row gap={null}>
      {roundIndex > 0 && (
        <>
          <Stack>
            {[0, 1].map(offset => (
              <Row key={offset} gap={null} align="stretch">
                <BracketNode
                  tournament={tournament}
                  rounds={rounds}
                  roundIndex={roundIndex - 1}
                  tieIndex={2 * tieIndex + offset}
                />
                <Stack style={offset ? styles.lowerBranch : styles.upperBranch}>
                  <Stack fill />
                  <Stack
                    fill
                    style={offset ? styles.lowerElbow : styles.upperElbow}
                  />
                </Stack>
              </Row>
            ))}
          </Stack>
          <View style={styles.stem} />
        </>
      )}
      <View style={styles.tie}>
        <FixtureCard
          isCompact
          tournament={tournament}
          fixture={rounds[roundIndex][tieIndex]}
        />
      </View>
    </Row>
  );
}

export function Bracket({ tournament }) {
  const styles = useStyles();
  const rounds = Array.from({ length: tournament.roundCount }, (_, index) =>
    tournament.bracket.filter(({ roundNumber }) => roundNumber === index + 1),
  );
  if (rounds.length === 1) {
    return <FixtureCard tournament={tournament} fixture={rounds[0][0]} />;
  }
  return (
    <ScrollView
      horizontal
      focusable
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <Stack gap="xs">
        <Row gap="xxl">
          {rounds.map(([{ roundName }]) => (
            <Text
              key={roundName}
              variant="caption"
              color="muted"
              style={styles.tie}
            >
              {roundName}
            </Text>
          ))}
        </Row>
        <BracketNode
          tournament={tournament}
          rounds={rounds}
          roundIndex={rounds.length - 1}
          tieIndex={0}
        />
      </Stack>
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => {
  const elbow = {
    borderRightWidth: 2,
    borderColor: colors.border,
  };
  return {
    scroller: { marginHorizontal: -spacing.lg },
    content: { paddingHorizontal: spacing.lg },
    tie: { width: CARD_WIDTH, paddingVertical: spacing.xs },
    stem: { width: spacing.md, height: 2, backgroundColor: colors.border },
    upperBranch: { width: spacing.md },
    lowerBranch: { width: spacing.md, flexDirection: 'column-reverse' },
    upperElbow: {
      ...elbow,
      borderTopWidth: 2,
      borderTopRightRadius: radii.sm,
    },
    lowerElbow: {
      ...elbow,
      borderBottomWidth: 2,
      borderBottomRightRadius: radii.sm,
    },
  };
});
