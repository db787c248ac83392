import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  InfoStrip,
  Pill,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { formatDistance, joinDetails } from '../../../utils/text';
import { formatDateTime } from '../../../utils/time';
import { useDistanceKm } from '../../account/useDistanceKm';
import { RecentForm } from '../../results/components/RecentForm';
import { Crest } from '../../teams/components/Crest';
import { getKeyHalf, getStatusPill } from '../challengeLabels';
import { ChallengeTags } from './ChallengeTags';
import { PayHalfButton } from './PayHalfButton';

const FORM_MATCH_COUNT = 3;

function CardAction({ challenge, isNearby }) {
  const navigation = useNavigation();
  if (challenge.canPay) {
    return <PayHalfButton isCompact challenge={challenge} />;
  }
  if (!isNearby) {
    return <Pill {...getStatusPill(challenge)} />;
  }
  return (
    <Button
      isCompact
      requiresNetwork
      label="Accept"
      aria-label={`Accept the challenge of ${challenge.team.name}`}
      onPress={() =>
        navigation.navigate('Challenge', {
          challengeId: challenge.id,
          isAccepting: true,
        })
      }
    />
  );
}

/** A card with `isNearby` offers to accept, and any other shows the status. */
export function ChallengeCard({ challenge, isNearby }) {
  const navigation = useNavigation();
  const { team, opponentTeam, field, currency } = challenge;
  const half = getKeyHalf(challenge);
  const distanceKm = useDistanceKm(field.complex.location);
  return (
    <Card isFlush>
      <Touchable
        onPress={() =>
          navigation.navigate('Challenge', { challengeId: challenge.id })
        }
        style={styles.summary}
      >
        <Row gap="md">
          <Crest team={team} size={44} />
          <Stack fill gap="xs">
            <Row>
              <Stack fill>
                <Text variant="row">
                  {opponentTeam
                    ? `${team.name} vs ${opponentTeam.name}`
                    : team.name}
                </Text>
              </Stack>
              {!opponentTeam && (
                <RecentForm
                  outcomes={challenge.teamForm.slice(-FORM_MATCH_COUNT)}
                />
              )}
            </Row>
            <ChallengeTags challenge={challenge} />
          </Stack>
        </Row>
        <InfoStrip
          items={[
            {
              icon: 'calendar-blank-outline',
              label: formatDateTime(challenge.start),
            },
            {
              icon: 'map-marker',
              label: joinDetails(
                field.complex.name,
                formatDistance(distanceKm),
              ),
            },
          ]}
        />
      </Touchable>
      <Row style={styles.footer}>
        <Stack fill accessible>
          <Text variant="detail" color="muted">
            {half.label}
          </Text>
          <Text variant="section">{formatMoney(half.amount, currency)}</Text>
        </Stack>
        <CardAction challenge={challenge} isNearby={isNearby} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: 14, paddingBottom: spacing.sm },
  footer: { padding: 14, paddingTop: spacing.xs },
});
