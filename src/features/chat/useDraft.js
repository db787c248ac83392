import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { selectToken } from '../../store/sessionSlice';
import { saveDraft, selectDraft } from './chatSlice';

/** Like `useState`. Each save writes to the device, so the text is saved after a pause in typing. */
export function useDraft(conversationId) {
  const store = useStore();
  const [text, setText] = useState(() =>
    selectDraft(store.getState(), conversationId),
  );
  const debouncedText = useDebouncedValue(text);

  const saveText = useEffectEvent(() => {
    // Signing out unmounts the composer after the drafts were deleted.
    if (selectToken(store.getState())) {
      store.dispatch(saveDraft({ conversationId, text }));
    }
  });
  useEffect(() => saveText(), [debouncedText]);
  useEffect(() => () => saveText(), []);

  return [text, setText];
}
