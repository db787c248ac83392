import { StyleSheet } from 'react-native';
import { useGetFieldQuery, useGetFieldUserStateQuery } from '../../../api';
import {
  ActionBar,
  Button,
  IconButton,
  PhotoScreenBody,
  QueryState,
  Screen,
  ScreenHeader,
  SectionHeader,
  Stack,
  Text,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { isAccessError } from '../../../hooks/useSavedQuery';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { FavouriteButton } from '../../rebooking/components/FavouriteButton';
import { SlotAlertSheet } from '../../rebooking/components/SlotAlertSheet';
import { useTakenSlots } from '../../rebooking/useTakenSlots';
import { formatFieldName } from '../fieldLabels';
import { useLiveSlotGrid } from '../useLiveSlotGrid';
import { useSlotSelection } from '../useSlotSelection';
import { AmenityList } from './AmenityList';
import { FieldSummary } from './FieldSummary';
import { PhotoGallery } from './PhotoGallery';
import { SlotGrid } from './SlotGrid';
import { VenueCard } from './VenueCard';

function ShareButton({ field }) {
  const { apiBaseUrl, sharing } = useServices();
  const [shareField] = useAsyncAction(() =>
    sharing.shareText(
      `${formatFieldName(field)}\n${field.complex.address}\n${apiBaseUrl}/open/fields/${field.id}`,
    ),
  );
  return (
    <IconButton
      icon="share-variant"
      label="Share this field"
      variant="overlay"
      onPress={shareField}
    />
  );
}

function SelectionBar({ slots, currency, onContinue }) {
  const price = slots.reduce((sum, slot) => sum + slot.price, 0);
  const fee = slots.reduce((sum, slot) => sum + slot.fee, 0);
  return (
    <ActionBar
      caption={`Incl. ${formatMoney(fee, currency)} fee`}
      value={formatMoney(price + fee, currency)}
    >
      <Button
        requiresNetwork
        label="Continue"
        trailingIcon="arrow-right"
        onPress={onContinue}
      />
    </ActionBar>
  );
}

/**
 * A whole screen: a field with its live grid, opened on `date`.
 *
 * @param {{onContinue: (period: {fieldId: string, start: string, end: string}) => void}} props
 */
export function FieldDetail({ fieldId, date, distanceKm, onContinue }) {
  const fieldQuery = useGetFieldQuery({ fieldId });
  const gridQuery = useLiveSlotGrid(fieldId);
  const userStateQuery = useGetFieldUserStateQuery({ fieldId });
  const userState = userStateQuery.currentData;
  const { openSlot, alertSheet } = useTakenSlots(fieldId, userState);
  const selection = useSlotSelection(gridQuery.currentData?.days ?? [], date);
  const { day, selectedSlots, selectDate } = selection;
  const field = fieldQuery.currentData;

  function submitSelection() {
    // The user's own hold is about to occupy the selected slots.
    selectDate(day.date);
    onContinue({
      fieldId,
      start: selectedSlots[0].start,
      end: selectedSlots[selectedSlots.length - 1].end,
    });
  }

  if (!field || isAccessError(fieldQuery.error)) {
    return (
      <Screen>
        <ScreenHeader title="Field" />
        <QueryState query={fieldQuery}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <Screen isEdgeToEdge>
      <PhotoScreenBody
        title={field.name}
        actions={
          <>
            <FavouriteButton
              fieldId={fieldId}
              isFavourite={userState?.isFavourite}
            />
            <ShareButton field={field} />
          </>
        }
        onRefresh={() =>
          Promise.all([
            fieldQuery.refetch(),
            gridQuery.refetch(),
            userStateQuery.refetch(),
          ])
        }
      >
        <PhotoGallery field={field} />
        <FieldSummary field={field} distanceKm={distanceKm} />
        <QueryState query={gridQuery}>
          {({ days }) => (
            <SlotGrid
              days={days}
              currency={field.currency}
              selection={selection}
              userState={userState}
              onTakenSlotPress={openSlot}
            />
          )}
        </QueryState>
        <Stack gap="md" style={styles.details}>
          <Text variant="detail" color="muted">
            A management fee of {field.feePct}% is added, and a deposit of{' '}
            {field.depositPct}% secures the slot. Tap a booked time to be told
            if it frees up.
          </Text>
          <SectionHeader title={field.complex.name} />
          <AmenityList amenities={field.complex.amenities} />
          <VenueCard complex={field.complex} />
        </Stack>
      </PhotoScreenBody>
      {selectedSlots.length > 0 && (
        <SelectionBar
          slots={selectedSlots}
          currency={field.currency}
          onContinue={submitSelection}
        />
      )}
      <SlotAlertSheet field={field} {...alertSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg },
});
