import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useResumeAgentMutation} from '@core/api/generatedApi';
import {InlineNotice, PillButton, useToast} from '@shared/components';
import {
  updateCachedBusiness,
  useAppDispatch,
  useCurrentUser,
  useErrorMessage,
} from '@shared/hooks';

export function AgentPausedNotice() {
  const {t} = useTranslation('today');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isOwner = useCurrentUser().role === 'owner';
  const [resumeAgent, {isLoading}] = useResumeAgentMutation();

  const handleResume = async () => {
    const {data: business, error} = await resumeAgent();
    if (business) {
      dispatch(updateCachedBusiness(business));
      showToast(t('agentPaused.resumed'), 'success');
    } else {
      showToast(getErrorMessage(error), 'error');
    }
  };

  return (
    <InlineNotice
      tone="warning"
      icon="pause-circle-outline"
      title={t('agentPaused.title')}
      message={t(
        isOwner ? 'agentPaused.ownerMessage' : 'agentPaused.staffMessage',
      )}>
      {isOwner && (
        <PillButton
          label={t('agentPaused.resume')}
          icon="play"
          size="small"
          isLoading={isLoading}
          style={styles.resumeButton}
          onPress={handleResume}
        />
      )}
    </InlineNotice>
  );
}

const styles = StyleSheet.create({
  resumeButton: {alignSelf: 'flex-start'},
});
