import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useToast} from '../components/ToastProvider';

/** Opens a URL in another app, and reports if the device has none for it. */
export function useOpenUrl(): (url: string) => void {
  const {t} = useTranslation('components');
  const showToast = useToast();

  return url => {
    Linking.openURL(url).catch(() => showToast(t('linkFailed'), 'error'));
  };
}
