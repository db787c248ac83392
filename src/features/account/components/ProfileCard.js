import { View } from 'react-native';
import { Avatar, Card, Row, Stack, Text } from '../../../components';
import { createStylesHook, radii } from '../../../theme';
import { joinDetails } from '../../../utils/text';

const ROLE_LABELS = { player: 'Player', owner: 'Owner', admin: 'Admin' };

export function ProfileCard({ account }) {
  const styles = useStyles();
  return (
    <Card>
      <Row gap="md">
        <View style={styles.ring}>
          <Avatar user={account} size={66} />
        </View>
        <Stack fill gap="xs">
          <Text variant="heading">{account.nickname}</Text>
          <Text variant="detail" color="muted">
            {joinDetails(ROLE_LABELS[account.role], account.region.city)}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  ring: {
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.primary,
  },
}));
