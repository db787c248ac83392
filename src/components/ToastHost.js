import { useLinkTo } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { hideToast, selectToast } from '../store/toastSlice';
import { createStylesHook, radii, spacing, typography } from '../theme';

const TOAST_DURATION_MS = 5000;
// Clears the tab bar and the action bar.
const BOTTOM_OFFSET = 84;

const getKeyboardHeight = () =>
  Keyboard.isVisible() ? Keyboard.metrics().height : 0;

export function ToastHost() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const openLink = useLinkTo();
  const toast = useSelector(selectToast);
  if (!toast) {
    return null;
  }
  const action = toast.link && {
    label: 'View',
    labelStyle: typography.label,
    onPress: () => openLink(toast.link),
  };
  return (
    <Snackbar
      key={toast.id}
      visible
      duration={TOAST_DURATION_MS}
      action={action}
      onDismiss={() => dispatch(hideToast())}
      wrapperStyle={{ bottom: BOTTOM_OFFSET + getKeyboardHeight() }}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
}

const useStyles = createStylesHook(colors => ({
  toast: {
    marginHorizontal: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
