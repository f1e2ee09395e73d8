import { useEffect, useState } from 'react';
import { focusedElement, holdFocus } from '@/platform/modalFocus';

/** Returns the ref for a dialog's view, which then holds the desktop's keyboard while it is open. */
export function useModalFocus(): (dialog: unknown) => void {
  const [opener] = useState(focusedElement);
  const [dialog, setDialog] = useState<unknown>(null);
  useEffect(() => holdFocus(dialog, opener), [dialog, opener]);
  return setDialog;
}
