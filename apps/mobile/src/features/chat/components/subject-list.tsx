import { useTranslation } from 'react-i18next';

import { ListRow } from '@/shared/components/ui';
import { useCurrentUser } from '@/shared/session';

import type { ChatSubject } from '../api/types';
import { listCommonSubjects, SUBJECT_ICONS } from '../lib/subjects';

export function SubjectList({ onSelect }: { onSelect: (subject: ChatSubject) => void }) {
  const { t } = useTranslation('chat');
  const subjects = listCommonSubjects(useCurrentUser().status);

  return subjects.map((subject, index) => (
    <ListRow
      key={subject}
      icon={SUBJECT_ICONS[subject]}
      title={t(`subjects.${subject}`)}
      hasDivider={index < subjects.length - 1}
      onPress={() => onSelect(subject)}
    />
  ));
}
