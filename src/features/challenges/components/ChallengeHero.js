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
import { FORMAT_LABELS, formatFieldName } from '../../fields/fieldLabels';
import { Crest } from '../../teams/components/Crest';
import { ChallengeTags } from './ChallengeTags';

const CREST_SIZE = 64;

/** Without a `team`, it stands for the opponent that has yet to accept. */
function Contender({ team, isOpen }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const name = (
    <Text variant="row" color="onDark" align="center">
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
      <Photo
        hasScrim
        size="detail"
        image={field.photos[0]}
        fallbackKey={field.id}
      >
        <Row align="flex-start" style={styles.contenders}>
          <Contender team={challenge.team} />
          <Text variant="heading" color="primary" style={styles.separator}>
            VS
          </Text>
          <Contender
            team={challenge.opponentTeam}
            isOpen={challenge.status === 'open'}
          />
        </Row>
      </Photo>
      <Stack gap="md" style={styles.details}>
        <ChallengeTags challenge={challenge}>
          <Pill label={FORMAT_LABELS[field.format]} />
        </ChallengeTags>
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
  contenders: { padding: spacing.lg, paddingTop: spacing.xxxl },
  contender: { flex: 1, alignItems: 'center', gap: spacing.sm },
  separator: { marginTop: spacing.xl },
  emptyCrest: {
    width: CREST_SIZE,
    height: CREST_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.onDark,
    backgroundColor: colors.overlay,
  },
  details: { padding: 14 },
}));
