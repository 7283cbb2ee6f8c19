import { useTranslation } from 'react-i18next';

import { enableBiometrics } from '../reducers/lock';
import { useAppDispatch } from './useStore';

/** The returned function prompts, and resolves with whether it succeeded. */
export function useEnableBiometrics(): () => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const prompt = {
    title: t('unlock.biometrics.enablePromptTitle'),
    cancelLabel: t('common.cancel'),
  };
  return () => dispatch(enableBiometrics(prompt)).catch(() => false);
}
