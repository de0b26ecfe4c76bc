import {useFocusEffect, useScrollToTop} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, type ScrollView} from 'react-native';
import {useGetResultsQuery, type ResultsPeriod} from '@core/api/generatedApi';
import {
  ErrorPlaceholder,
  ScreenContainer,
  ScreenScrollView,
  SegmentedControl,
  TabHeader,
} from '@shared/components';
import {
  useErrorMessage,
  useLiveQueryOptions,
  usePullToRefresh,
} from '@shared/hooks';
import {useTheme} from '@shared/theme';
import {AnalystButton} from '../components/AnalystButton';
import {ResultsContent} from '../components/ResultsContent';
import {ResultsSkeleton} from '../components/ResultsSkeleton';
import {RESULTS_PERIODS} from '../results.config';

export function ResultsScreen() {
  const {t} = useTranslation('results');
  const {colors} = useTheme();
  const getErrorMessage = useErrorMessage();
  const [period, setPeriod] = useState<ResultsPeriod>('7d');
  const {
    currentData: results,
    error,
    refetch,
  } = useGetResultsQuery({period}, useLiveQueryOptions());
  const pullToRefresh = usePullToRefresh(refetch);
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);

  // No socket event updates the figures, and polling stops while another tab is open.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  const header = (
    <TabHeader title={t('title')} trailing={<AnalystButton />}>
      <SegmentedControl
        options={RESULTS_PERIODS.map(value => ({
          value,
          label: t(`periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
    </TabHeader>
  );

  return (
    <ScreenContainer isTab header={header}>
      <ScreenScrollView
        ref={scrollView}
        refreshControl={
          <RefreshControl {...pullToRefresh} tintColor={colors.textSecondary} />
        }>
        {results && <ResultsContent results={results} />}
        {!results && !error && <ResultsSkeleton />}
        {!results && error && (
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
