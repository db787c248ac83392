import { useGetAppConfigQuery } from '../../../api';
import { Button, Row } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';

export function LegalLinks() {
  const { links } = useServices();
  const { data: config } = useGetAppConfigQuery();
  const [openUrl] = useAsyncAction(url => links.openUrl(url));
  if (!config) {
    return null;
  }
  const urlsByLabel = {
    Terms: config.termsUrl,
    'Privacy policy': config.privacyUrl,
  };
  return (
    <Row wrap gap="xs" justify="center">
      {Object.entries(urlsByLabel).map(([label, url]) => (
        <Button
          key={label}
          role="link"
          label={label}
          variant="text"
          isCompact
          onPress={() => openUrl(url)}
        />
      ))}
    </Row>
  );
}
