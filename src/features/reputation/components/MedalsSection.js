import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  BottomSheet,
  Row,
  SectionHeader,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import {
  MEDALS,
  describeMedalProgress,
  describeMedalStatus,
} from '../reputationLabels';
import { MedalBadge } from './MedalBadge';

// Their progress starts again after an award.
const RESTARTING_TYPES = ['streak', 'top_scorer'];

function MedalDetails({ medal }) {
  const { name, rule } = MEDALS[medal.type];
  const hasNextAward =
    medal.count > 0 &&
    medal.progress > 0 &&
    RESTARTING_TYPES.includes(medal.type);
  return (
    <Row accessible gap="md" align="flex-start">
      <MedalBadge medal={medal} size={48} />
      <Stack fill>
        <Text variant="row">{name}</Text>
        <Text color="muted">{rule}</Text>
        <Text variant="label" color="accent">
          {joinDetails(
            describeMedalStatus(medal),
            hasNextAward && `Next: ${describeMedalProgress(medal)}`,
            medal.isBlockedByRedCard && 'A recent red card holds it back',
          )}
        </Text>
      </Stack>
    </Row>
  );
}

export function MedalsSection({ medals }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SectionHeader title="Medals" icon="medal" />
      <Row gap="xs" align="flex-start">
        {medals.map(medal => (
          <Touchable
            key={medal.type}
            onPress={() => setIsSheetVisible(true)}
            style={styles.medal}
          >
            <MedalBadge medal={medal} />
            <Text variant="label" align="center" style={styles.name}>
              {MEDALS[medal.type].name}
            </Text>
            <Text variant="detail" color="muted" align="center">
              {describeMedalStatus(medal)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <BottomSheet
        title="How to win medals"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {medals.map(medal => (
          <MedalDetails key={medal.type} medal={medal} />
        ))}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  medal: { flex: 1, alignItems: 'center' },
  name: { marginTop: spacing.xs },
});
