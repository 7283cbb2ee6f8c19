import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FIRST_LOCKOUT_ATTEMPT_COUNT,
  RESET_OFFER_ATTEMPT_COUNT,
} from '../../constants/lock';
import type { AttemptResult } from '../../core/lock/attemptLimiter';
import { useAppSelector } from '../../hooks/useStore';
import { selectLock } from '../../reducers/lock';
import { ResetButton } from '../mailboxes/ResetButton';
import { LockoutCountdown } from './LockoutCountdown';
import type { KeypadAction } from './PinKeypad';
import { PinPad } from './PinPad';

interface CurrentPinEntryProps {
  title: string;
  action?: KeypadAction;
  onSubmit: (pin: string) => Promise<AttemptResult>;
  children?: ReactNode;
}

/** Takes the existing PIN, and shows the attempt limit's state. */
export function CurrentPinEntry({
  title,
  action,
  onSubmit,
  children,
}: CurrentPinEntryProps): ReactNode {
  const { t } = useTranslation();
  const { failedAttemptCount, remainingLockoutSeconds } =
    useAppSelector(selectLock);
  const isLockedOut = remainingLockoutSeconds > 0;

  const handleComplete = async (pin: string): Promise<string | null> => {
    const result = await onSubmit(pin);
    const remainingCount =
      FIRST_LOCKOUT_ATTEMPT_COUNT - (failedAttemptCount + 1);
    // Once no attempt remains, the countdown is the message.
    return result === 'rejected' && remainingCount > 0
      ? t('unlock.wrongPin', { count: remainingCount })
      : null;
  };

  return (
    <PinPad
      title={title}
      action={action}
      isDisabled={isLockedOut}
      onComplete={handleComplete}
    >
      {isLockedOut ? (
        <LockoutCountdown remainingSeconds={remainingLockoutSeconds} />
      ) : (
        children
      )}
      {failedAttemptCount >= RESET_OFFER_ATTEMPT_COUNT && (
        <ResetButton variant="link" label={t('unlock.reset.offer')} />
      )}
    </PinPad>
  );
}
