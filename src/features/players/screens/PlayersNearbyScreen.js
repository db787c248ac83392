import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Screen,
  ScreenHeader,
  Stack,
  Tabs,
  TextField,
} from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { spacing } from '../../../theme';
import { useAccount } from '../../account/useAccount';
import { NearbyPlayerList, NearbyTeamList } from '../components/NearbyLists';

const TABS = [
  { value: 'players', label: 'Players' },
  { value: 'teams', label: 'Teams' },
];

export function PlayersNearbyScreen({ navigation, route }) {
  const { region } = useAccount();
  const tab = route.params?.tab === 'teams' ? 'teams' : 'players';
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const NearbyList = tab === 'teams' ? NearbyTeamList : NearbyPlayerList;

  return (
    <Screen>
      <ScreenHeader
        title={tab === 'teams' ? 'Teams nearby' : 'Players nearby'}
        subtitle={region.name}
      />
      <Stack gap="md" style={styles.filters}>
        <Tabs
          variant="segmented"
          options={TABS}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
        />
        <TextField
          icon="magnify"
          aria-label={`Search ${tab}`}
          placeholder={tab === 'teams' ? 'Team name' : 'Name or username'}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          maxLength={40}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Stack>
      <NearbyList key={region.id} search={search} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
