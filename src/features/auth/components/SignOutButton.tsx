import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, ConfirmationDialog, TextButton} from '@shared/components';
import {CONTROL_SIZES} from '@shared/constants';
import {useSignOut} from '../hooks/useSignOut';

interface SignOutButtonProps {
  unsentMessageCount: number;
}

export function SignOutButton({unsentMessageCount}: SignOutButtonProps) {
  const {t} = useTranslation('auth');
  const {isConfirming, requestSignOut, confirmSignOut, cancelSignOut} =
    useSignOut(unsentMessageCount);

  return (
    <Card isPadded={false}>
      <TextButton
        label={t('signOut.action')}
        tone="danger"
        style={styles.button}
        onPress={requestSignOut}
      />
      <ConfirmationDialog
        isVisible={isConfirming}
        title={t('signOut.confirmTitle')}
        message={t('signOut.confirmMessage', {count: unsentMessageCount})}
        confirmLabel={t('signOut.action')}
        isDestructive
        onConfirm={confirmSignOut}
        onCancel={cancelSignOut}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: CONTROL_SIZES.button},
});
