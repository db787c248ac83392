import { Pill, Row } from '../../../components';
import { FORMAT_LABELS } from '../../fields/fieldLabels';
import { LEVEL_LABELS, formatAges } from '../challengeLabels';

export function ChallengeTags({ challenge }) {
  return (
    <Row wrap gap="xs">
      <Pill tone="accent" label={LEVEL_LABELS[challenge.level]} />
      <Pill label={formatAges(challenge)} />
      <Pill label={FORMAT_LABELS[challenge.field.format]} />
    </Row>
  );
}
