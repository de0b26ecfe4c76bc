import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, type ScrollView} from 'react-native';
import {
  ErrorPlaceholder,
  ScreenContainer,
  ScreenScrollView,
} from '@shared/components';
import {useBusiness, useErrorMessage, usePullToRefresh} from '@shared/hooks';
import {useTheme} from '@shared/theme';
import {AgentPausedNotice} from '../components/AgentPausedNotice';
import {Greeting} from '../components/Greeting';
import {TodayContent} from '../components/TodayContent';
import {TodayHeader} from '../components/TodayHeader';
import {TodaySkeleton} from '../components/TodaySkeleton';
import {useToday} from '../hooks/useToday';
import {useVisitTracking} from '../hooks/useVisitTracking';

export function TodayScreen() {
  const {t} = useTranslation('today');
  const {colors} = useTheme();
  const getErrorMessage = useErrorMessage();
  const {agentPaused} = useBusiness();
  const {data: today, error, refetch} = useToday();
  const pullToRefresh = usePullToRefresh(refetch);
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  useVisitTracking();

  return (
    <ScreenContainer isTab header={<TodayHeader />}>
      <ScreenScrollView
        ref={scrollView}
        refreshControl={
          <RefreshControl {...pullToRefresh} tintColor={colors.textSecondary} />
        }>
        <Greeting />
        {agentPaused && <AgentPausedNotice />}
        {today && <TodayContent today={today} />}
        {!today && !error && <TodaySkeleton />}
        {!today && error && (
          <ErrorPlaceholder
            title={t('loadFailed')}
            message={getErrorMessage(error)}
            onRetry={refetch}
          />
        )}
      </ScreenScrollView>
    </ScreenContainer>
  );
}
