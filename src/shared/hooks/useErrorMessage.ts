import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../utils/getErrorMessage';

export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(error => getErrorMessage(error, t), [t]);
}
