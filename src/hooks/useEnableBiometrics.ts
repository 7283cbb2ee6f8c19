import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast';
import { enableBiometrics } from '../reducers/lock';
import { useAppDispatch } from './useStore';

/** The returned function prompts, reports a failure itself and never rejects. */
export function useEnableBiometrics(): () => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return async () => {
    const isEnabled = await dispatch(
      enableBiometrics({
        title: t('unlock.biometrics.enablePromptTitle'),
        cancelLabel: t('common.cancel'),
      }),
    ).catch(() => false);
    if (!isEnabled) {
      showToast({ text: t('unlock.biometrics.notEnabled'), isError: true });
    }
    return isEnabled;
  };
}
