import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { api, useSetNotificationPreferenceMutation } from '../../../api';
import { ListRow } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useColors } from '../../../theme';
import { NOTIFICATION_ICONS } from '../../notifications/notificationIcons';

const storePreference = (kind, isEnabled) =>
  api.util.updateQueryData('getNotificationPreferences', undefined, draft => {
    const otherKinds = draft.mutedKinds.filter(item => item !== kind);
    draft.mutedKinds = isEnabled ? otherKinds : [...otherKinds, kind];
  });

/** Switches at once, and switches back if the save fails. */
export function NotificationToggle({ kind, title, subtitle, isEnabled }) {
  const dispatch = useDispatch();
  const colors = useColors();
  const [setPreference] = useSetNotificationPreferenceMutation();
  const [togglePreference] = useAsyncAction(async () => {
    dispatch(storePreference(kind, !isEnabled));
    const { error } = await setPreference({
      kind,
      notificationPreferenceRequest: { isEnabled: !isEnabled },
    });
    if (error) {
      dispatch(storePreference(kind, isEnabled));
      throw error;
    }
  });
  return (
    <ListRow
      role="switch"
      aria-checked={isEnabled}
      icon={NOTIFICATION_ICONS[kind]}
      tone={isEnabled ? 'accent' : 'neutral'}
      title={title}
      subtitle={subtitle}
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch value={isEnabled} color={colors.primary} />
        </View>
      }
      onPress={togglePreference}
    />
  );
}

// The whole row is the control.
const styles = StyleSheet.create({ switch: { pointerEvents: 'none' } });
