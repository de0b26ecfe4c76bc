import {useTranslation} from 'react-i18next';
import {baseApi} from '@core/api/baseApi';
import {
  EmptyPlaceholder,
  PillButton,
  ScreenContainer,
  ScreenScrollView,
} from '@shared/components';
import {useAppDispatch} from '@shared/hooks';

interface RecoveryScreenProps {
  onReload: () => void;
}

export function RecoveryScreen({onReload}: RecoveryScreenProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  function handleReload() {
    // The API cache is persisted, so a cached response that caused the error would cause it again.
    dispatch(baseApi.util.resetApiState());
    onReload();
  }

  return (
    <ScreenContainer background="card">
      <ScreenScrollView>
        <EmptyPlaceholder
          icon="alert-circle-outline"
          tone="danger"
          title={t('recovery.title')}
          message={t('recovery.message')}>
          <PillButton
            label={t('recovery.reload')}
            icon="refresh"
            onPress={handleReload}
          />
        </EmptyPlaceholder>
      </ScreenScrollView>
    </ScreenContainer>
  );
}
