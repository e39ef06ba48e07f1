import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '@/shared/components/ui';

/** Also fits a pasted Pix code, which the server tells apart. */
const MAX_CODE_LENGTH = 512;

interface CodeEntrySheetProps {
  isOpen: boolean;
  isSubmitting: boolean;
  error: string | undefined;
  onEdit: () => void;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

export function CodeEntrySheet({ isOpen, isSubmitting, error, onEdit, onSubmit, onClose }: CodeEntrySheetProps) {
  const { t } = useTranslation(['merchants', 'common']);
  const [text, setText] = useState('');
  const isEmpty = text.trim() === '';

  const submitButton = (
    <Button
      label={t('common:actions.continue')}
      isLoading={isSubmitting}
      disabledReason={isEmpty ? t('codeEntry.required') : null}
      onPress={() => onSubmit(text)}
    />
  );

  return (
    <Sheet isOpen={isOpen} title={t('codeEntry.title')} footer={submitButton} onClose={onClose}>
      <TextField
        label={t('codeEntry.label')}
        hint={t('codeEntry.hint')}
        error={error}
        value={text}
        placeholder="ABC-123"
        maxLength={MAX_CODE_LENGTH}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        submitBehavior="submit"
        onChangeText={(newText) => {
          setText(newText);
          onEdit();
        }}
        onSubmitEditing={() => !isEmpty && onSubmit(text)}
      />
    </Sheet>
  );
}
