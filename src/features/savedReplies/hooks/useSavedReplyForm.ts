import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useCreateSavedReplyMutation,
  useDeleteSavedReplyMutation,
  useUpdateSavedReplyMutation,
  type SavedReply,
} from '@core/api/generatedApi';
import {useToast} from '@shared/components';
import {useAppDispatch} from '@shared/hooks';
import {cacheSavedReply, evictSavedReply} from '../services/cacheUpdates';

/** Edits `savedReply`, or creates a reply if it is undefined. `onDone` follows a successful request. */
export function useSavedReplyForm(
  savedReply: SavedReply | undefined,
  onDone: () => void,
) {
  const {t} = useTranslation('savedReplies');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [createReply, createRequest] = useCreateSavedReplyMutation();
  const [updateReply, updateRequest] = useUpdateSavedReplyMutation();
  const [deleteReply, deleteRequest] = useDeleteSavedReplyMutation();
  const initialValues = {title: '', text: '', ...savedReply};
  const [title, setTitle] = useState(initialValues.title);
  const [text, setText] = useState(initialValues.text);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [requestError, setRequestError] = useState<unknown>();
  const savedReplyInput = {title: title.trim(), text: text.trim()};

  const submitForm = async () => {
    setWasSubmitted(true);
    if (savedReplyInput.title === '' || savedReplyInput.text === '') {
      return;
    }
    const {data, error} = savedReply
      ? await updateReply({savedReplyId: savedReply.id, savedReplyInput})
      : await createReply({savedReplyInput});
    if (!data) {
      setRequestError(error);
      return;
    }
    dispatch(cacheSavedReply(data));
    showToast(t('editor.saved'));
    onDone();
  };

  const submitDeletion = async (savedReplyId: string) => {
    const {error} = await deleteReply({savedReplyId});
    if (error) {
      setRequestError(error);
      return;
    }
    dispatch(evictSavedReply(savedReplyId));
    showToast(t('editor.deleted'));
    onDone();
  };

  return {
    title,
    text,
    setTitle,
    setText,
    titleError:
      wasSubmitted && savedReplyInput.title === ''
        ? t('editor.titleRequired')
        : undefined,
    textError:
      wasSubmitted && savedReplyInput.text === ''
        ? t('editor.textRequired')
        : undefined,
    requestError,
    isDirty: title !== initialValues.title || text !== initialValues.text,
    isSaving: createRequest.isLoading || updateRequest.isLoading,
    isDeleting: deleteRequest.isLoading,
    submitForm,
    submitDeletion,
  };
}
