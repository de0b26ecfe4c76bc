import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyPlaceholder, PillButton, TextButton} from '@shared/components';

interface ResetLinkSentProps {
  email: string;
  onRetry: () => void;
}

export function ResetLinkSent({email, onRetry}: ResetLinkSentProps) {
  const {t} = useTranslation('auth');
  const navigation = useNavigation();

  return (
    <>
      <EmptyPlaceholder
        icon="email-check-outline"
        tone="success"
        title={t('forgotPassword.sentTitle')}
        message={t('forgotPassword.sentMessage', {email})}
      />
      <PillButton
        label={t('forgotPassword.backToSignIn')}
        onPress={() => navigation.goBack()}
      />
      <TextButton label={t('forgotPassword.retry')} onPress={onRetry} />
    </>
  );
}
