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
      // The row only enlarges the switch's touch target.
      accessible={false}
      role="none"
      tabIndex={-1}
      icon={NOTIFICATION_ICONS[kind]}
      tone={isEnabled ? 'accent' : 'neutral'}
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={isEnabled}
          color={colors.primary}
          onValueChange={togglePreference}
        />
      }
      onPress={togglePreference}
    />
  );
}
