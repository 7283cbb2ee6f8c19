import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';

interface CancelButtonProps {
  label?: string;
  onPress: () => void;
}

export function CancelButton({ label, onPress }: CancelButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      label={label ?? t('common.cancel')}
      onPress={onPress}
    />
  );
}
