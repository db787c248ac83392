import { useNavigation } from '@react-navigation/native';
import { ListRow, Stack } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';

export function AdminLinks() {
  const navigation = useNavigation();
  const { apiBaseUrl, links } = useServices();
  const [openBackOffice] = useAsyncAction(() =>
    links.openUrl(`${apiBaseUrl}/admin/`),
  );
  return (
    <Stack>
      <ListRow
        icon="shield-crown"
        title="Back-office"
        subtitle="Disputes, reports and payments, in the browser"
        onPress={openBackOffice}
      />
      <ListRow
        icon="bell"
        title="Notifications"
        subtitle="Entries, results and disputes"
        onPress={() => navigation.navigate('Notifications')}
      />
    </Stack>
  );
}
