import { Card, Icon, Row, Stack, Text } from '../../../components';
import { SettingsGroup } from './SettingsGroup';

export function DeletionEffects({ title, icon, iconColor, items }) {
  return (
    <SettingsGroup title={title} isBare>
      <Card>
        {items.map(item => (
          <Row key={item} gap="md" align="flex-start">
            <Icon name={icon} color={iconColor} />
            <Stack fill>
              <Text>{item}</Text>
            </Stack>
          </Row>
        ))}
      </Card>
    </SettingsGroup>
  );
}
