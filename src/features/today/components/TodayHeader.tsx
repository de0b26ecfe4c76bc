import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Avatar, FeedbackPressable, TabHeader} from '@shared/components';
import {CONTROL_SIZES} from '@shared/constants';
import {useCurrentUser} from '@shared/hooks';

export function TodayHeader() {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const user = useCurrentUser();

  return (
    <TabHeader
      title={t('title')}
      trailing={
        <FeedbackPressable
          aria-label={t('openSettings')}
          style={styles.settingsButton}
          onPress={() => navigation.navigate('Settings')}>
          <Avatar name={user.name} size={CONTROL_SIZES.chip} tone="info" />
        </FeedbackPressable>
      }
    />
  );
}

const styles = StyleSheet.create({
  settingsButton: {
    width: CONTROL_SIZES.touchTarget,
    height: CONTROL_SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
