import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSetPriceRulesMutation } from '../../../api';
import { Button, Card, Row, Stack, Text, Touchable } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { useComplexMutation } from '../useComplexMutation';
import { formatHourRange, formatWeekdays } from '../weeklyHours';
import { OrderButtons } from './OrderButtons';
import { PriceRuleSheet } from './PriceRuleSheet';

const convertToRequest = ({ multiplierPct, ...rule }) => ({
  ...rule,
  multiplier: String(multiplierPct / 100),
});

function PriceRuleCard({ rule, isUnused, onEdit, children }) {
  return (
    <Card>
      <Row>
        <Touchable
          accessibilityHint="Edits this rule"
          onPress={onEdit}
          style={styles.summary}
        >
          <Text variant="row">
            <Text variant="section" color="accent">
              ×{rule.multiplier}
            </Text>{' '}
            {formatWeekdays(rule.weekdays)}
          </Text>
          <Text variant="detail" color="muted">
            {formatHourRange(rule.startHour, rule.endHour)} ·{' '}
            <Text variant="tag" color="accent">
              Edit
            </Text>
          </Text>
        </Touchable>
        {children}
      </Row>
      {isUnused && (
        <Text variant="detail" color="warning">
          This rule changes no price. Check your opening hours and the other
          rules.
        </Text>
      )}
    </Card>
  );
}

export function PriceRuleList({ field, unusedRuleIndexes }) {
  const setPriceRules = useComplexMutation(useSetPriceRulesMutation);
  const [sheet, setSheet] = useState({ key: 0, isVisible: false });
  const rules = field.priceRules.map(convertToRequest);
  const saveRules = (newRules, baseVersion = field.priceRulesVersion) =>
    setPriceRules({
      fieldId: field.id,
      priceRuleListRequest: { rules: newRules, baseVersion },
    });
  const [reorderRules, isReordering] = useAsyncAction(saveRules);
  // The list is copied on opening, so that a repeated save or deletion sends the same request.
  const openSheet = index =>
    setSheet({
      key: sheet.key + 1,
      isVisible: true,
      baseVersion: field.priceRulesVersion,
      rule: rules[index],
      earlierRules: rules.slice(0, index),
      laterRules: rules.slice(index + 1),
    });
  const replaceOpenRule = (...replacements) =>
    saveRules(
      [...sheet.earlierRules, ...replacements, ...sheet.laterRules],
      sheet.baseVersion,
    );
  return (
    <Stack gap="sm">
      {rules.map((rule, index) => (
        <PriceRuleCard
          key={index}
          rule={rule}
          isUnused={unusedRuleIndexes.includes(index)}
          onEdit={() => openSheet(index)}
        >
          <OrderButtons
            label={`rule ${index + 1}`}
            items={rules}
            index={index}
            isDisabled={isReordering}
            onReorder={reorderRules}
          />
        </PriceRuleCard>
      ))}
      <Button
        requiresNetwork
        variant={rules.length > 0 ? 'secondary' : 'primary'}
        icon="plus"
        label="Add rule"
        onPress={() => openSheet(rules.length)}
      />
      <PriceRuleSheet
        key={sheet.key}
        rule={sheet.rule}
        isVisible={sheet.isVisible}
        onSave={replaceOpenRule}
        onDelete={() => replaceOpenRule()}
        onClose={() => setSheet(current => ({ ...current, isVisible: false }))}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
