import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  FormFooter,
  ListRow,
  Photo,
  ScreenBody,
  Stack,
  Text,
} from '../../../components';
import { radii, spacing } from '../../../theme';

/** What an owner without a complex sees in place of a tab's content. */
export function SetupPrompt() {
  const navigation = useNavigation();
  return (
    <>
      <ScreenBody style={styles.body}>
        <Photo hasScrim style={styles.photo}>
          <Text variant="title" color="onDark" role="heading">
            Fill your fields
          </Text>
          <Text color="onDark">List your complex in a few short steps.</Text>
        </Photo>
        <Card>
          <Stack gap="xs">
            <ListRow
              icon="cash-check"
              title="Deposits up front"
              subtitle="Players pay when they book"
            />
            <ListRow
              icon="calendar-clock"
              title="One schedule"
              subtitle="App, phone and weekly bookings together"
            />
            <ListRow
              icon="tag-outline"
              title="Your prices"
              subtitle="Different rates for busy and quiet hours"
            />
          </Stack>
        </Card>
      </ScreenBody>
      <FormFooter>
        <Button
          label="Set up my complex"
          onPress={() => navigation.navigate('ComplexForm')}
        />
        <Button
          isCompact
          variant="text"
          label="Skip, I only run tournaments"
          onPress={() => navigation.navigate('Leagues')}
        />
      </FormFooter>
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: 0 },
  photo: {
    flexGrow: 1,
    minHeight: 140,
    justifyContent: 'flex-end',
    padding: spacing.lg,
    borderRadius: radii.xl,
  },
});
