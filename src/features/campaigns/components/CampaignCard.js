import { StyleSheet } from 'react-native';
import { Card, Notice, Row, Stack, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/time';
import { Banner } from './Banner';
import { CampaignActions } from './CampaignActions';

const DELIVERY_PILLS = {
  live: { label: 'Live', tone: 'success', icon: 'broadcast' },
  draft: { label: 'Draft', icon: 'pencil-outline' },
  scheduled: { label: 'Scheduled', tone: 'info', icon: 'clock-outline' },
  paused: { label: 'Paused', tone: 'warning', icon: 'pause' },
  target_unlisted: { label: 'Not showing', tone: 'warning', icon: 'eye-off' },
  hidden: { label: 'Taken down', tone: 'error', icon: 'eye-off' },
  ended: { label: 'Ended', icon: 'flag-checkered' },
};
const DELIVERY_WARNINGS = {
  target_unlisted:
    "Players can't open what this banner links to. It will show once that is listed.",
  hidden: "Kickslot has taken this banner down, so players don't see it.",
};

function Statistic({ label, value }) {
  return (
    <Stack fill accessible>
      <Text variant="heading">{value}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Stack>
  );
}

export function CampaignCard({ campaign }) {
  const { delivery, impressions, taps } = campaign;
  const tapRate = impressions
    ? `${((100 * taps) / impressions).toFixed(1)}%`
    : '–';
  return (
    <Card isFlush>
      <Banner
        image={campaign.image}
        headline={campaign.headline}
        targetName={campaign.target.name}
        pillProps={DELIVERY_PILLS[delivery]}
        style={styles.banner}
      />
      <Stack gap="md" style={styles.details}>
        <Stack>
          <Text variant="row">
            {formatDate(campaign.startDate, 'd MMM')} –{' '}
            {formatDate(campaign.endDate, 'd MMM yyyy')}
          </Text>
          <Text variant="detail" color="muted">
            {campaign.regions.map(region => region.name).join(', ')}
          </Text>
        </Stack>
        <Notice tone="warning" message={DELIVERY_WARNINGS[delivery]} />
        <Row>
          <Statistic label="Views" value={impressions.toLocaleString('en')} />
          <Statistic label="Taps" value={taps.toLocaleString('en')} />
          <Statistic label="Tap rate" value={tapRate} />
        </Row>
        {delivery !== 'ended' && <CampaignActions campaign={campaign} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
  details: { padding: 14, paddingTop: spacing.md },
});
