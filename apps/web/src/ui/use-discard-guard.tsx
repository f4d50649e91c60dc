import { useState } from 'react';
import { DiscardDialog } from './DiscardDialog';

/** `requestClose` asks before it closes a form with unsaved changes. Render `discardDialog` inside the form's dialog. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onClose: () => void) {
  const [isConfirming, setIsConfirming] = useState(false);
  return {
    requestClose: hasUnsavedChanges ? () => setIsConfirming(true) : onClose,
    discardDialog: isConfirming && (
      <DiscardDialog onDiscard={onClose} onKeep={() => setIsConfirming(false)} />
    ),
  };
}
