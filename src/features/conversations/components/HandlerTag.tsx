import {useTranslation} from 'react-i18next';
import type {Conversation} from '@core/api/generatedApi';
import {Tag} from '@shared/components';

interface HandlerTagProps {
  conversation: Pick<Conversation, 'handler' | 'status'>;
  /** Closed has no icon and always shows its label. */
  isIconOnly?: boolean;
}

export function HandlerTag({conversation, isIconOnly}: HandlerTagProps) {
  const {t} = useTranslation('conversations');

  if (conversation.status === 'closed') {
    return <Tag label={t('tags.closed')} />;
  }
  return conversation.handler === 'agent' ? (
    <Tag
      label={t('tags.agent')}
      tone="agent"
      icon="creation"
      isIconOnly={isIconOnly}
    />
  ) : (
    <Tag
      label={t('tags.human')}
      tone="info"
      icon="account"
      isIconOnly={isIconOnly}
    />
  );
}
