import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDependencies} from '@core/dependencies';
import {InlineNotice, PillButton, useToast} from '@shared/components';

export function NotificationsOffNotice() {
  const {t} = useTranslation('settings');
  const {notificationDisplay} = useDependencies();
  const showToast = useToast();

  const handleOpenSettings = () =>
    notificationDisplay
      .openSystemSettings()
      .catch(() => showToast(t('notificationsOff.openFailed'), 'error'));

  return (
    <InlineNotice
      tone="warning"
      icon="bell-off-outline"
      title={t('notificationsOff.title')}
      message={t('notificationsOff.message')}>
      <PillButton
        label={t('notificationsOff.openSettings')}
        size="small"
        style={styles.button}
        onPress={handleOpenSettings}
      />
    </InlineNotice>
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start'},
});
