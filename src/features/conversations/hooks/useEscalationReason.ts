import {useTranslation} from 'react-i18next';
import type {EscalationCause} from '@core/api/generatedApi';

/** Describes an escalation: in the agent's words if it requested it, else in the user's language. */
export function useEscalationReason() {
  const {t} = useTranslation('conversations');

  return (cause: EscalationCause | null, reason: string | null): string =>
    cause === null || cause === 'agent_request'
      ? (reason ?? t('escalation.causes.agent_request'))
      : t(`escalation.causes.${cause}`);
}
