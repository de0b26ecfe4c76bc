import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MessageTemplate} from '@core/api/generatedApi';
import {ReplyOption} from '@features/savedReplies';
import {
  EmptyPlaceholder,
  ErrorPlaceholder,
  SkeletonRows,
  TextButton,
} from '@shared/components';
import {REFETCH_OPTIONS} from '@shared/hooks';
import {conversationsApi} from '../services/conversationsApi';
import {
  formatIdentifier,
  getSuggestedValues,
  renderTemplate,
} from '../services/templates';

interface TemplateListProps {
  conversationId: string;
  onSelect: (template: MessageTemplate) => void;
}

function getTitle({
  name,
  language,
  isBusinessLanguage,
}: MessageTemplate): string {
  const title = formatIdentifier(name);
  return isBusinessLanguage
    ? title
    : `${title} · ${language.replace('_', '-')}`;
}

export function TemplateList({conversationId, onSelect}: TemplateListProps) {
  const {t} = useTranslation('conversations');
  const {data, isError, refetch} = conversationsApi.useListTemplatesQuery(
    {conversationId},
    REFETCH_OPTIONS,
  );
  const [isExpanded, setIsExpanded] = useState(false);

  if (!data) {
    return isError ? (
      <ErrorPlaceholder title={t('templates.loadFailed')} onRetry={refetch} />
    ) : (
      <SkeletonRows rowCount={3} hasAvatars={false} />
    );
  }
  if (data.items.length === 0) {
    return (
      <EmptyPlaceholder
        icon="text-box-check-outline"
        title={t('templates.empty.title')}
        message={t('templates.empty.message')}
      />
    );
  }

  const preferredTemplates = data.items.filter(
    template => template.isBusinessLanguage,
  );
  const templates =
    isExpanded || preferredTemplates.length === 0
      ? data.items
      : preferredTemplates;
  return (
    <>
      {templates.map(template => (
        <ReplyOption
          key={template.id}
          title={getTitle(template)}
          text={renderTemplate(template, getSuggestedValues(template), t)}
          onPress={() => onSelect(template)}
        />
      ))}
      {templates.length < data.items.length && (
        <TextButton
          label={t('templates.otherLanguages')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
