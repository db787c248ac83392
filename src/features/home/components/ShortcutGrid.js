import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, IconTile, Row, Text } from '../../../components';

const SHORTCUTS = [
  { label: 'Bookings', icon: 'calendar-check', routeName: 'Bookings' },
  { label: 'Teams', icon: 'shield-account', routeName: 'Teams' },
  { label: 'Rankings', icon: 'podium', routeName: 'Rankings' },
  {
    label: 'Players nearby',
    icon: 'account-group',
    routeName: 'PlayersNearby',
  },
];

export function ShortcutGrid() {
  const navigation = useNavigation();
  return (
    <Row wrap gap="md" align="stretch">
      {SHORTCUTS.map(({ label, icon, routeName }) => (
        <Card
          key={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={styles.shortcut}
        >
          <IconTile icon={icon} size={36} />
          <Text variant="row">{label}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, flexBasis: '40%' },
});
