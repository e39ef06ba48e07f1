import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, Chip, Sheet, TextField } from '@/shared/components/ui';

const MAX_NOTE_LENGTH = 140;
const NARROW_WINDOW_WIDTH = 360;

interface NoteChipProps {
  note: string;
  isPrivate?: boolean;
  onChange: (note: string) => void;
}

export function NoteChip({ note, isPrivate, onChange }: NoteChipProps) {
  const { t } = useTranslation(['payment', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const emptyLabel = t(useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 'note.label' : 'note.add');
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Chip label={note.trim() || emptyLabel} icon={PenLine} className="shrink" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        footer={<Button label={t('common:actions.done')} onPress={closeSheet} />}
      >
        <TextField
          label={t('note.label')}
          hint={t(isPrivate ? 'note.privateHint' : 'note.hint', { length: note.length, maxLength: MAX_NOTE_LENGTH })}
          value={note}
          maxLength={MAX_NOTE_LENGTH}
          autoFocus
          enterKeyHint="done"
          onChangeText={onChange}
          onSubmitEditing={closeSheet}
        />
      </Sheet>
    </>
  );
}
