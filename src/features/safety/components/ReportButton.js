import { useState } from 'react';
import { IconButton } from '../../../components';
import { ReportSheet } from './ReportSheet';

/** A flag button with its sheet. `variant` is IconButton's. */
export function ReportButton({ targetKind, targetId, variant }) {
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <IconButton
        icon="flag-outline"
        label={`Report ${targetKind}`}
        variant={variant}
        onPress={() => setIsReporting(true)}
      />
      <ReportSheet
        targetKind={targetKind}
        targetId={targetId}
        isVisible={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
