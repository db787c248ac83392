import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SectionHeader({ title, icon, actionLabel, onAction }) {
  return (
    <Row gap="md">
      {icon && <IconTile icon={icon} />}
      <Stack fill>
        <Text variant="section" role="heading">
          {title}
        </Text>
      </Stack>
      {onAction && (
        <Touchable
          aria-label={`${actionLabel}: ${title}`}
          onPress={() => onAction()}
          style={styles.action}
        >
          <Text variant="label" color="accent">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -6,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
