import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useGetRebookingOfferQuery } from '../../../api';
import {
  BottomSheet,
  Button,
  QueryState,
  RowSkeleton,
} from '../../../components';
import { RebookingOffer } from './RebookingOffer';

function OfferLoader({ booking, ...handlers }) {
  const query = useGetRebookingOfferQuery({ bookingId: booking.id });
  return (
    <QueryState query={query} skeleton={<RowSkeleton count={3} />}>
      {offer => (
        <RebookingOffer offer={offer} field={booking.field} {...handlers} />
      )}
    </QueryState>
  );
}

/** Renders nothing unless `booking` is completed. The offer loads when the sheet opens. */
export function BookAgainButton({ booking, ...buttonProps }) {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (booking.status !== 'completed') {
    return null;
  }

  function openScreen(name, params, options) {
    setIsSheetVisible(false);
    navigation.navigate(name, params, options);
  }

  return (
    <>
      <Button
        requiresNetwork
        icon="repeat"
        label="Book again"
        onPress={() => setIsSheetVisible(true)}
        {...buttonProps}
      />
      <BottomSheet
        title="Book again"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <OfferLoader
          booking={booking}
          onBook={period => openScreen('Checkout', period)}
          onShowGrid={params => openScreen('FieldDetail', params)}
          onSearch={() =>
            openScreen('Tabs', { screen: 'Fields' }, { pop: true })
          }
        />
      </BottomSheet>
    </>
  );
}
