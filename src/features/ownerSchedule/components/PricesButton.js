import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BottomSheet, IconButton, ListRow, Stack } from '../../../components';
import { formatShortMoney } from '../../../utils/money';
import { formatCount, joinDetails } from '../../../utils/text';

/** Opens a field's price rules, and asks which field if there are several. */
export function PricesButton({ fields, currency }) {
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);

  function openPrices(field) {
    setIsChoosing(false);
    navigation.navigate('PricingRules', { fieldId: field.id });
  }

  return (
    <>
      <IconButton
        icon="tag-outline"
        label="Prices"
        onPress={() =>
          fields.length === 1 ? openPrices(fields[0]) : setIsChoosing(true)
        }
      />
      <BottomSheet
        title="Which field's prices?"
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
      >
        <Stack>
          {fields.map(field => (
            <ListRow
              key={field.id}
              icon="soccer-field"
              title={field.name}
              subtitle={joinDetails(
                `${formatShortMoney(field.basePrice, currency)} an hour`,
                formatCount(field.priceRules.length, 'rule'),
              )}
              onPress={() => openPrices(field)}
            />
          ))}
        </Stack>
      </BottomSheet>
    </>
  );
}
