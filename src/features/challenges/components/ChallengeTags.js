import { Pill, Row } from '../../../components';
import { LEVEL_LABELS, formatAges } from '../challengeLabels';

export function ChallengeTags({ challenge, children }) {
  return (
    <Row wrap gap="xs">
      <Pill tone="accent" label={LEVEL_LABELS[challenge.level]} />
      <Pill label={formatAges(challenge)} />
      {children}
    </Row>
  );
}
