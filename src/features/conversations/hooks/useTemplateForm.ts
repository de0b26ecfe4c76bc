import {useState} from 'react';
import type {MessageTemplate} from '@core/api/generatedApi';
import {useAppDispatch} from '@shared/hooks';
import {cacheMessage} from '../services/cacheUpdates';
import {conversationsApi} from '../services/conversationsApi';
import {getSuggestedValues, type TemplateValues} from '../services/templates';
import {useIdempotencyKey} from './useIdempotencyKey';

/** Typed values outlive a change of template, until a message is sent. */
export function useTemplateForm(conversationId: string, onSent: () => void) {
  const dispatch = useAppDispatch();
  const {getKey, resetKey} = useIdempotencyKey();
  const [sendTemplate, request] =
    conversationsApi.useSendTemplateMessageMutation();
  const [template, setTemplate] = useState<MessageTemplate>();
  const [typedValues, setTypedValues] = useState<TemplateValues>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const values = {
    ...(template && getSuggestedValues(template)),
    ...typedValues,
  };
  const blankNames = (template?.variables ?? [])
    .map(({name}) => name)
    .filter(name => values[name].trim() === '');

  const selectTemplate = (newTemplate: MessageTemplate | undefined) => {
    setTemplate(newTemplate);
    setWasSubmitted(false);
    request.reset();
  };

  const submitForm = async () => {
    setWasSubmitted(true);
    if (!template || blankNames.length > 0) {
      return;
    }
    const content = {templateId: template.id, values};
    const {data: message} = await sendTemplate({
      conversationId,
      newTemplateMessage: {
        ...content,
        idempotencyKey: getKey(JSON.stringify(content)),
      },
    });
    if (message) {
      dispatch(cacheMessage(message));
      onSent();
    }
  };

  const resetIfSent = () => {
    if (request.isSuccess) {
      resetKey();
      setTypedValues({});
      selectTemplate(undefined);
    }
  };

  return {
    template,
    values,
    invalidNames: wasSubmitted ? blankNames : [],
    requestError: request.error,
    isSubmitting: request.isLoading,
    selectTemplate,
    setValue: (name: string, value: string) =>
      setTypedValues({...typedValues, [name]: value}),
    submitForm,
    resetIfSent,
  };
}
