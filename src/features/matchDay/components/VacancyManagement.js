import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCloseVacancyMutation } from '../../../api';
import {
  Button,
  ConfirmSheet,
  Notice,
  Row,
  ScreenBody,
  SectionHeader,
  Stack,
  Text,
} from '../../../components';
import { MatchCard } from '../../matches/components/MatchCard';
import {
  describeOpenings,
  formatGuestCost,
  listRequests,
} from '../matchDayLabels';
import { GuestRequestCard } from './GuestRequestCard';

function VacancyActions({ vacancy }) {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  const [closeVacancy] = useCloseVacancyMutation();
  const isOpen = vacancy.playerCount > 0;
  return (
    <Row wrap>
      <Button
        isCompact
        variant="secondary"
        icon={isOpen ? 'pencil-outline' : 'plus'}
        label={isOpen ? 'Edit' : 'Find more players'}
        onPress={() =>
          navigation.navigate('VacancyForm', { matchId: vacancy.match.id })
        }
        style={styles.button}
      />
      {isOpen && (
        <Button
          isCompact
          requiresNetwork
          variant="danger"
          label="Stop looking"
          onPress={() => setIsClosing(true)}
          style={styles.button}
        />
      )}
      <ConfirmSheet
        isDestructive
        title="Stop looking for players?"
        message="The open places are taken down, and anyone waiting is told. Guests you accepted stay in."
        confirmLabel="Yes, stop"
        isVisible={isClosing}
        onConfirm={() => closeVacancy({ vacancyId: vacancy.id }).unwrap()}
        onClose={() => setIsClosing(false)}
      />
    </Row>
  );
}

/** A vacancy as shown to its side's booker or captain. */
export function VacancyManagement({ vacancy, onRefresh }) {
  const isUpcoming = vacancy.match.status === 'scheduled';
  const isOpen = isUpcoming && vacancy.playerCount > 0;
  const pendingRequests = listRequests(vacancy, 'pending');
  const guestRequests = listRequests(vacancy, 'accepted');
  const renderRequest = request => (
    <GuestRequestCard
      key={request.user.id}
      vacancy={vacancy}
      request={request}
    />
  );
  return (
    <ScreenBody onRefresh={onRefresh}>
      <MatchCard match={vacancy.match}>
        {isUpcoming && (
          <Stack gap="md">
            <Stack>
              <Text variant="section">{describeOpenings(vacancy)}</Text>
              {isOpen && (
                <Text variant="detail" color="muted">
                  {formatGuestCost(vacancy.cost, vacancy.currency)} per player
                </Text>
              )}
            </Stack>
            <VacancyActions vacancy={vacancy} />
          </Stack>
        )}
      </MatchCard>
      {isOpen && (
        <>
          <SectionHeader icon="account-clock" title="Requests" />
          {pendingRequests.map(renderRequest)}
          {pendingRequests.length === 0 && (
            <Notice
              tone="neutral"
              message="Players nearby can see your match. We'll tell you when one asks to join."
            />
          )}
        </>
      )}
      {guestRequests.length > 0 && (
        <SectionHeader icon="account-check" title="Guests" />
      )}
      {guestRequests.map(renderRequest)}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
