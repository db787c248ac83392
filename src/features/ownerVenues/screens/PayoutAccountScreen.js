import { useCallback, useEffect, useState } from 'react';
import {
  useConnectPayoutAccountMutation,
  useRefreshPayoutAccountMutation,
} from '../../../api';
import {
  Button,
  EmptyState,
  FormFooter,
  ProcessorPage,
  QueryState,
} from '../../../components';
import { VenueScreen } from '../components/VenueScreen';

function PayoutConnection({ complex }) {
  const complexId = complex.id;
  const isRejected = complex.payoutStatus === 'rejected';
  // The status stays rejected until the processor accepts new details.
  const [isRetrying, setIsRetrying] = useState(isRejected);
  const [connectPayoutAccount, connection] = useConnectPayoutAccountMutation();
  const [refreshPayoutAccount] = useRefreshPayoutAccountMutation();
  const openPage = useCallback(() => {
    connectPayoutAccount({ complexId });
  }, [complexId, connectPayoutAccount]);

  useEffect(openPage, [openPage]);

  if (isRejected && !isRetrying) {
    return (
      <EmptyState
        icon="bank-off-outline"
        tone="error"
        title="Your bank wasn't verified"
        message="Our payment provider couldn't confirm your details. Check them and send them again."
        actionLabel="Try again"
        onAction={() => {
          setIsRetrying(true);
          openPage();
        }}
      />
    );
  }
  const pageQuery = {
    currentData: connection.isSuccess ? connection.data : undefined,
    error: connection.error,
    refetch: openPage,
  };
  return (
    <>
      <QueryState query={pageQuery}>
        {({ url }) => (
          <ProcessorPage
            url={url}
            onPageLoad={() => refreshPayoutAccount({ complexId })}
          />
        )}
      </QueryState>
      {isRejected && (
        <FormFooter errorMessage="The last details you sent couldn't be verified.">
          <Button
            requiresNetwork
            variant="secondary"
            label="Start again"
            onPress={openPage}
          />
        </FormFooter>
      )}
    </>
  );
}

export function PayoutAccountScreen({ navigation, route }) {
  return (
    <VenueScreen title="Payout account" complexId={route.params.complexId}>
      {({ complex }) =>
        complex.payoutStatus === 'verified' ? (
          <EmptyState
            icon="check-bold"
            tone="success"
            title="Your bank is connected"
            message="Your share of every online payment goes to this account."
            actionLabel="Continue"
            onAction={navigation.goBack}
          />
        ) : (
          <PayoutConnection complex={complex} />
        )
      }
    </VenueScreen>
  );
}
