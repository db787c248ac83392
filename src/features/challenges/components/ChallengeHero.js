import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  Card,
  Icon,
  InfoStrip,
  Photo,
  Pill,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { createStylesHook, radii, spacing } from '../../../theme';
import { formatPeriod } from '../../../utils/time';
import { formatFieldName } from '../../fields/fieldLabels';
import { RecentForm } from '../../results/components/RecentForm';
import { Crest } from '../../teams/components/Crest';
import { getStatusPill } from '../challengeLabels';
import { ChallengeTags } from './ChallengeTags';

const CREST_SIZE = 64;
const SEPARATOR_SIZE = 32;

/** Without a `team`, it stands for the opponent that has yet to accept. */
function Contender({ team, outcomes = [], isOpen }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const name = (
    <Text variant="row" color="onDark" align="center" numberOfLines={4}>
      {team?.name ?? (isOpen ? 'Open to any team' : 'No opponent')}
    </Text>
  );
  return team ? (
    <Touchable
      onPress={() => navigation.push('Team', { teamId: team.id })}
      style={styles.contender}
    >
      <Crest team={team} size={CREST_SIZE} />
      {name}
      <RecentForm outcomes={outcomes} size={18} />
    </Touchable>
  ) : (
    <View style={styles.contender}>
      <View style={styles.emptyCrest}>
        <Icon name="help" size={28} color="onDark" />
      </View>
      {name}
    </View>
  );
}

export function ChallengeHero({ challenge }) {
  const styles = useStyles();
  const { field, note } = challenge;
  return (
    <Card isFlush>
      <Photo size="detail" image={field.photos[0]} fallbackKey={field.id}>
        <Stack gap="md" style={styles.overlay}>
          <Row justify="center">
            <Pill {...getStatusPill(challenge)} />
          </Row>
          <Row gap="xs" align="flex-start">
            <Contender
              team={challenge.team}
              outcomes={challenge.opponentTeam ? [] : challenge.teamForm}
            />
            <View style={styles.separator}>
              <Text
                variant="label"
                color="onPrimary"
                maxFontSizeMultiplier={1.3}
              >
                VS
              </Text>
            </View>
            <Contender
              team={challenge.opponentTeam}
              isOpen={challenge.status === 'open'}
            />
          </Row>
        </Stack>
      </Photo>
      <Stack gap="md" style={styles.details}>
        <ChallengeTags challenge={challenge} />
        <InfoStrip
          items={[
            { icon: 'calendar-blank-outline', label: formatPeriod(challenge) },
            { icon: 'map-marker', label: formatFieldName(field) },
          ]}
        />
        {note ? <Text selectable>“{note}”</Text> : null}
      </Stack>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  overlay: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    backgroundColor: colors.overlay,
  },
  contender: { flex: 1, alignItems: 'center', gap: spacing.sm },
  separator: {
    width: SEPARATOR_SIZE,
    height: SEPARATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: (CREST_SIZE - SEPARATOR_SIZE) / 2,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  emptyCrest: {
    width: CREST_SIZE,
    height: CREST_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.onDark,
  },
  details: { padding: 14 },
}));
