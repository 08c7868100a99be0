import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { SignInState } from '@/hooks/session/useSignIn';
import type { Toast } from '@/hooks/ui/useToast';
import type { SessionNotice } from '@/services/session/sessionState';
import type { Ceremony } from '@/services/session/signIn';

const SESSION_NOTICE_TONES: Record<SessionNotice, Toast['tone']> = {
  sessionExpired: 'info',
  accountDeleted: 'success',
  wipeFailed: 'error',
  deletionUnauthorized: 'error',
};

interface SignInNoticeProps {
  state: SignInState;
  sessionNotice: SessionNotice | null;
  onRetry: (ceremony: Ceremony) => void;
  onResumeWipe: () => void;
}

/** Says why the last attempt failed or, before any attempt, how the last session ended. */
export function SignInNotice({ state, sessionNotice, onRetry, onResumeWipe }: SignInNoticeProps) {
  const { t } = useTranslation();

  if (state.status === 'failed') {
    const retryAction = {
      label: t('common.actions.retry'),
      onPress: () => onRetry(state.ceremony),
    };
    return (
      <Notice
        tone="error"
        message={t(`account.signIn.failures.${state.failure}`)}
        action={state.failure === 'unsupported' ? undefined : retryAction}
      />
    );
  }

  if (state.status === 'inProgress' || sessionNotice === null) {
    return null;
  }

  const resumeAction = { label: t('account.signIn.resumeWipe'), onPress: onResumeWipe };
  return (
    <Notice
      tone={SESSION_NOTICE_TONES[sessionNotice]}
      message={t(`account.signIn.notices.${sessionNotice}`)}
      action={sessionNotice === 'wipeFailed' ? resumeAction : undefined}
    />
  );
}
