import { BlockPlayerSheet } from './BlockPlayerSheet';
import { ReportSheet } from './ReportSheet';

/** `openSheet` is "report", "block" or null. `message` stays set while a sheet slides out. */
export function MessageSafetySheets({ message, openSheet, onClose }) {
  return (
    <>
      <ReportSheet
        key={message.id}
        targetKind="message"
        targetId={message.id}
        isVisible={openSheet === 'report'}
        onClose={onClose}
      />
      <BlockPlayerSheet
        player={message.sender}
        isVisible={openSheet === 'block'}
        onClose={onClose}
      />
    </>
  );
}
