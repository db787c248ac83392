import { useGetAppConfigQuery } from '../../../api';
import { Icon, ListRow } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';

const LINKS = [
  { configKey: 'supportUrl', icon: 'lifebuoy', title: 'Support' },
  { configKey: 'termsUrl', icon: 'file-document-outline', title: 'Terms' },
  { configKey: 'privacyUrl', icon: 'lock-outline', title: 'Privacy policy' },
];

export function HelpLinks() {
  const { links } = useServices();
  const configQuery = useGetAppConfigQuery();
  const [openLink] = useAsyncAction(async configKey => {
    const config = configQuery.data ?? (await configQuery.refetch().unwrap());
    await links.openUrl(config[configKey]);
  });
  return LINKS.map(({ configKey, ...row }) => (
    <ListRow
      key={configKey}
      {...row}
      role="link"
      trailing={<Icon name="open-in-new" size={18} color="muted" />}
      onPress={() => openLink(configKey)}
    />
  ));
}
