import { ActivityIndicator } from 'react-native-paper';
import { useExportAccountDataMutation } from '../../../api';
import { ListRow } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';

export function ExportDataRow() {
  const { sharing } = useServices();
  const [exportAccountData] = useExportAccountDataMutation();
  const [shareExport, isExporting] = useAsyncAction(async () =>
    sharing.shareFile(await exportAccountData().unwrap()),
  );
  return (
    <ListRow
      icon="download-outline"
      title="Export my data"
      subtitle="Save or share a copy"
      aria-busy={isExporting}
      trailing={
        isExporting ? <ActivityIndicator aria-hidden size={18} /> : null
      }
      onPress={shareExport}
    />
  );
}
