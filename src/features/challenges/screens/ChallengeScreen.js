import { useEffect, useRef } from 'react';
import {
  Button,
  Card,
  Notice,
  QueryState,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../../components';
import { PriceBreakdown } from '../../bookings/components/PriceBreakdown';
import { VenueCard } from '../../fields/components/VenueCard';
import { BookingMatchCard } from '../../matches/components/BookingMatchCard';
import { getStatusNotice } from '../challengeLabels';
import { AcceptSheet } from '../components/AcceptSheet';
import { ChallengeActionBar } from '../components/ChallengeActionBar';
import { ChallengeBooking } from '../components/ChallengeBooking';
import { ChallengeCancellation } from '../components/ChallengeCancellation';
import { ChallengeHero } from '../components/ChallengeHero';
import { HalvesCard } from '../components/HalvesCard';
import { useLiveChallenge } from '../useLiveChallenge';

/** The `isAccepting` parameter shows the sheet that accepts the challenge. */
export function ChallengeScreen({ navigation, route }) {
  const { challengeId, isAccepting } = route.params;
  const { query, secondsLeft } = useLiveChallenge(challengeId);
  const scrollRef = useRef(null);
  const status = query.currentData?.status;

  // The notice that explains a new status is at the top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [status]);

  function renderChallenge(challenge) {
    const { bookingId } = challenge;
    const hasOwnBooking = challenge.isConfirmed && challenge.ownSide !== null;
    return (
      <>
        <ScreenBody ref={scrollRef} onRefresh={query.refetch}>
          <Notice {...getStatusNotice(challenge)} />
          <ChallengeHero challenge={challenge} />
          {hasOwnBooking && !challenge.closureReason && (
            <BookingMatchCard
              booking={{ id: bookingId, status: 'confirmed' }}
            />
          )}
          {challenge.closureReason && !challenge.isConfirmed ? (
            <Button
              icon="plus"
              label="Post a new challenge"
              onPress={() => navigation.navigate('ChallengeForm')}
            />
          ) : (
            <>
              <HalvesCard challenge={challenge} secondsLeft={secondsLeft} />
              <Card>
                <PriceBreakdown
                  booking={{ ...challenge, source: 'challenge' }}
                />
              </Card>
              <VenueCard complex={challenge.field.complex} />
            </>
          )}
          {hasOwnBooking && <ChallengeBooking bookingId={bookingId} />}
          <ChallengeCancellation challenge={challenge} />
        </ScreenBody>
        <ChallengeActionBar
          challenge={challenge}
          secondsLeft={secondsLeft}
          onAccept={() => navigation.setParams({ isAccepting: true })}
        />
        <AcceptSheet
          challenge={challenge}
          isVisible={Boolean(isAccepting)}
          onClose={() => navigation.setParams({ isAccepting: undefined })}
        />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Challenge" />
      <QueryState query={query}>{renderChallenge}</QueryState>
    </Screen>
  );
}
