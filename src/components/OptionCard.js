import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** One choice of a radio group. */
export function OptionCard({
  title,
  subtitle,
  icon,
  trailingText,
  isSelected,
  onPress,
}) {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isHighlighted={isSelected}
      onPress={onPress}
    >
      <Row gap="md">
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={22}
          color={isSelected ? 'accent' : 'muted'}
        />
        <Stack fill>
          <Text variant="row">{title}</Text>
          {subtitle ? (
            <Text variant="detail" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {trailingText && <Text variant="label">{trailingText}</Text>}
        {icon && <IconTile icon={icon} size={40} isSolid={isSelected} />}
      </Row>
    </Card>
  );
}
