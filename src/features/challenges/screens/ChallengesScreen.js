import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Screen, TabHeader, Tabs } from '../../../components';
import { spacing } from '../../../theme';
import { useAccount } from '../../account/useAccount';
import {
  MyChallengeList,
  NearbyChallengeList,
} from '../components/ChallengeLists';

const TAB_OPTIONS = [
  { value: 'nearby', label: 'Nearby' },
  { value: 'mine', label: 'Mine' },
];

export function ChallengesScreen({ navigation }) {
  const { region } = useAccount();
  const [tab, setTab] = useState('nearby');
  return (
    <Screen>
      <TabHeader eyebrow={region.name} title="Challenges">
        <IconButton
          icon="plus"
          label="New challenge"
          variant="primary"
          onPress={() => navigation.navigate('ChallengeForm')}
        />
      </TabHeader>
      <Tabs
        variant="segmented"
        options={TAB_OPTIONS}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      {tab === 'nearby' ? <NearbyChallengeList /> : <MyChallengeList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
