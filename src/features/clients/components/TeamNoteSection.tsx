import {useTranslation} from 'react-i18next';

import {
  Card,
  FeedbackPressable,
  SectionHeading,
  ThemedText,
} from '@shared/components';

interface TeamNoteSectionProps {
  note: string | null;
  onEdit: () => void;
}

export function TeamNoteSection({note, onEdit}: TeamNoteSectionProps) {
  const {t} = useTranslation('clients');
  return (
    <>
      <SectionHeading title={t('note.title')} />
      <FeedbackPressable accessibilityHint={t('note.edit')} onPress={onEdit}>
        <Card>
          {note ? (
            <ThemedText>{note}</ThemedText>
          ) : (
            <ThemedText weight="medium" color="link">
              {t('note.add')}
            </ThemedText>
          )}
        </Card>
      </FeedbackPressable>
    </>
  );
}
