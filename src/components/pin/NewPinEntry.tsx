import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { PinPad } from './PinPad';

interface NewPinEntryProps {
  title: string;
  /** Called once the same PIN was entered twice. A rejection is shown. */
  onChosen: (pin: string) => Promise<void>;
}

export function NewPinEntry({ title, onChosen }: NewPinEntryProps): ReactNode {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const isRepeating = firstPin !== null;
  useAnnouncement(isRepeating ? t('unlock.repeatPin') : title);

  const handleComplete = async (pin: string): Promise<string | null> => {
    if (!isRepeating) {
      setFirstPin(pin);
      return null;
    }
    if (pin !== firstPin) {
      setFirstPin(null);
      return t('unlock.pinMismatch');
    }
    await onChosen(pin);
    return null;
  };

  return (
    <PinPad
      title={isRepeating ? t('unlock.repeatPin') : title}
      text={t(isRepeating ? 'unlock.repeatPinText' : 'unlock.newPinText')}
      onComplete={handleComplete}
    />
  );
}
