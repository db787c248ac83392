import { useNavigation } from '@react-navigation/native';
import {
  Avatar,
  Card,
  Icon,
  InfoStrip,
  Pill,
  Row,
  Stack,
  Text,
} from '../../../components';
import { formatDateTime } from '../../../utils/time';
import { FORMAT_LABELS } from '../../fields/fieldLabels';
import { getVenueLabel } from '../../matches/matchLabels';
import { Crest } from '../../teams/components/Crest';
import { describeOpenings, formatGuestCost } from '../matchDayLabels';

const REQUEST_PILLS = {
  pending: { label: 'Request sent', tone: 'warning' },
  declined: { label: 'Not accepted', tone: 'neutral' },
};

export function VacancyCard({ vacancy }) {
  const navigation = useNavigation();
  const { match, team, publisher } = vacancy;
  const requestPill = REQUEST_PILLS[vacancy.ownRequest?.status];
  return (
    <Card
      onPress={() => navigation.navigate('Vacancy', { vacancyId: vacancy.id })}
    >
      <Row gap="md">
        {team ? (
          <Crest team={team} size={44} />
        ) : (
          <Avatar user={publisher} size={44} />
        )}
        <Stack fill>
          <Text variant="row">
            {team?.name ?? `${publisher.nickname}'s match`}
          </Text>
          <Text variant="label" color="accent">
            {describeOpenings(vacancy)}
          </Text>
        </Stack>
      </Row>
      <InfoStrip
        items={[
          {
            icon: 'calendar-blank-outline',
            label: formatDateTime(match.start),
          },
          { icon: 'soccer', label: FORMAT_LABELS[vacancy.format] },
          { icon: 'map-marker', label: getVenueLabel(match) },
        ]}
      />
      <Row>
        <Stack fill>
          <Text variant="detail" color="muted">
            Per player
          </Text>
          <Text variant="section">
            {formatGuestCost(vacancy.cost, vacancy.currency)}
          </Text>
        </Stack>
        {requestPill ? (
          <Pill {...requestPill} />
        ) : (
          <Row gap="xs">
            <Text variant="label" color="accent">
              See and join
            </Text>
            <Icon name="chevron-right" size={18} color="accent" />
          </Row>
        )}
      </Row>
    </Card>
  );
}
