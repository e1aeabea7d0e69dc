import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, DialogActions } from './Dialog';
import { DiscardDialog } from './DiscardDialog';
import { TextField } from './TextField';
import type { TextInputProps } from './TextInput';

interface PromptFormProps {
  label: string;
  initialValue?: string;
  confirmLabel?: string;
  lengthLimit?: number;
  /** Returns the error to show for the trimmed text, or null when it is valid. */
  validate?: (text: string) => string | null;
  inputProps?: TextInputProps;
  /** Receives the trimmed, non-empty text. The dialog then calls `onClose`. */
  onSubmit: (text: string) => void;
  onClose: () => void;
}

interface PromptDialogProps extends PromptFormProps {
  title: string;
  message?: string;
}

/** A dialog with one text field. Dismissing it with edited text asks first. */
export function PromptDialog({ title, message, ...formProps }: PromptDialogProps): ReactElement {
  const isEdited = useRef(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (isEdited.current) setIsConfirmingDiscard(true);
    else formProps.onClose();
  }

  function handleEdit(text: string): void {
    isEdited.current = text !== (formProps.initialValue ?? '');
  }

  return (
    <>
      <Dialog title={title} message={message} onClose={requestClose}>
        <PromptForm {...formProps} onEdit={handleEdit} />
      </Dialog>
      {isConfirmingDiscard && (
        <DiscardDialog
          onDiscard={formProps.onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

function PromptForm({
  label,
  initialValue = '',
  confirmLabel,
  lengthLimit = Infinity,
  validate,
  inputProps,
  onSubmit,
  onClose,
  onEdit,
}: PromptFormProps & { onEdit: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [validationError, setValidationError] = useState<string | null>(null);
  const trimmedText = text.trim();
  const excessLength = trimmedText.length - lengthLimit;
  const canSubmit = trimmedText !== '' && excessLength <= 0;

  function changeText(nextText: string): void {
    setText(nextText);
    setValidationError(null);
    onEdit(nextText);
  }

  function submitText(): void {
    if (!canSubmit) return;
    const error = validate?.(trimmedText) ?? null;
    setValidationError(error);
    if (error !== null) return;
    onSubmit(trimmedText);
    onClose();
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        {...inputProps}
        label={label}
        value={text}
        error={excessLength > 0 ? t('charactersOver', { count: excessLength }) : validationError}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <DialogActions
        confirmation={{
          label: confirmLabel ?? t('save'),
          isDisabled: !canSubmit,
          onPress: submitText,
        }}
        onCancel={onClose}
      />
    </>
  );
}
