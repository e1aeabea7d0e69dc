import type { ReactElement } from 'react';
import { Dialog, DialogActions } from './Dialog';
import { FieldError } from './FieldError';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  /** Does not close the dialog, so that it can show `isLoading` and `error`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  error,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const variant = isDestructive ? 'destructive' : 'primary';
  return (
    <Dialog {...dialogProps}>
      {error ? <FieldError message={error} /> : null}
      <DialogActions
        confirmation={{ label: confirmLabel, variant, isLoading, onPress: onConfirm }}
        cancelLabel={cancelLabel}
        onCancel={dialogProps.onClose}
      />
    </Dialog>
  );
}
