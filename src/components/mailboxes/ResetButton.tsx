import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '../../hooks/useErrorText';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useUnsentWarning } from '../../hooks/useUnsentWarning';
import { resetApp, selectAccounts } from '../../reducers/accounts';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { useSheets } from '../sheets/useSheets';

interface ResetButtonProps {
  label: string;
  variant: 'primary' | 'link';
}

/** Starts the full reset, after a sheet that says what it removes. */
export function ResetButton({ label, variant }: ResetButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { askConfirmation } = useSheets();
  const getErrorText = useErrorText();
  const warning = useUnsentWarning(useAppSelector(selectAccounts));
  const [error, setError] = useState<string | null>(null);

  const handlePress = async (): Promise<void> => {
    const isConfirmed = await askConfirmation({
      title: t('unlock.reset.title'),
      text: t('unlock.reset.text'),
      warning,
      confirmLabel: t('unlock.reset.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(resetApp()).catch((cause: unknown) =>
        setError(getErrorText(cause)),
      );
    }
  };

  return (
    <>
      <Button
        variant={variant}
        size={variant === 'link' ? 'small' : 'large'}
        label={label}
        onPress={() => void handlePress()}
      />
      <FieldError error={error} />
    </>
  );
}
