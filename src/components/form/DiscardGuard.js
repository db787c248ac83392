import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from '../ConfirmSheet';

/** Asks before leaving a `useApiForm` form with unsaved edits. */
export function DiscardGuard({ form }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(form.isDirty && !form.isSubmitting, ({ data }) =>
    setBlockedAction(data.action),
  );
  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      isDestructive
      requiresNetwork={false}
      title="Discard your changes?"
      message="What you entered on this screen won't be saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
