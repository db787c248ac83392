import { ListRow } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';

export function BackOfficeRow() {
  const { apiBaseUrl, links } = useServices();
  const [openBackOffice] = useAsyncAction(() =>
    links.openUrl(`${apiBaseUrl}/admin/`),
  );
  return (
    <ListRow
      icon="shield-crown"
      title="Back-office"
      subtitle="Disputes, reports and payments, in the browser"
      onPress={openBackOffice}
    />
  );
}
