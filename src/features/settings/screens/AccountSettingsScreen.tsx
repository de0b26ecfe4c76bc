import {useTranslation} from 'react-i18next';
import {useDependencies} from '@core/dependencies';
import {SignOutButton} from '@features/auth';
import {selectUnsentMessageCount} from '@features/conversations';
import {
  EdgeToEdgeScrollView,
  ScreenContainer,
  StackHeader,
  ThemedText,
} from '@shared/components';
import {useAppSelector, useCurrentUser} from '@shared/hooks';
import {AccountCard} from '../components/AccountCard';
import {AppSection} from '../components/AppSection';
import {BusinessSection} from '../components/BusinessSection';
import {NotificationSection} from '../components/NotificationSection';

export function AccountSettingsScreen() {
  const {t} = useTranslation('settings');
  const {appVersion} = useDependencies();
  const isOwner = useCurrentUser().role === 'owner';
  const unsentMessageCount = useAppSelector(selectUnsentMessageCount);

  return (
    <ScreenContainer header={<StackHeader title={t('title')} />}>
      <EdgeToEdgeScrollView>
        <AccountCard />
        <NotificationSection />
        {isOwner && <BusinessSection />}
        <AppSection />
        <SignOutButton unsentMessageCount={unsentMessageCount} />
        <ThemedText variant="small" color="textSecondary" align="center">
          {t('version', {version: appVersion})}
        </ThemedText>
      </EdgeToEdgeScrollView>
    </ScreenContainer>
  );
}
