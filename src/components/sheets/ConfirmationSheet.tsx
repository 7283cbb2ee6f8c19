import type { ReactNode } from 'react';

import { Button } from '../Button';
import { Callout } from '../Callout';
import { CancelButton } from './CancelButton';
import { SheetLayout } from './SheetLayout';

export interface ConfirmationOptions {
  title: string;
  text?: string;
  /** Shown in a red callout. */
  warning?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmationSheet({
  title,
  text,
  warning,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onClose,
}: ConfirmationOptions & {
  onClose: (isConfirmed: boolean) => void;
}): ReactNode {
  return (
    <SheetLayout title={title} text={text}>
      {warning !== undefined && (
        <Callout tone="danger" icon="alert-circle-outline" text={warning} />
      )}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => onClose(true)}
        className="mt-1"
      />
      <CancelButton label={cancelLabel} onPress={() => onClose(false)} />
    </SheetLayout>
  );
}
