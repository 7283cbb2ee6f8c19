import { MAX_NAME_LENGTH, type SendLimits } from '@siegelpost/contract';

import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useFormats } from '../../hooks/useFormats';
import { useAppSelector } from '../../hooks/useStore';
import { selectSession } from '../../reducers/connection';

interface ActiveSendLimits {
  limits: SendLimits;
  /** The values of the texts that state a limit. */
  limitTexts: Record<'maxCount' | 'maxSize' | 'maxLength', string>;
}

export function useSendLimits(): ActiveSendLimits {
  const { formatNumber, formatSize } = useFormats();
  const accountId = useActiveAccount().id;
  const limits = useAppSelector(
    state => selectSession(state, accountId).limits,
  );
  return {
    limits,
    limitTexts: {
      maxCount: formatNumber(limits.maxAttachments),
      maxSize: formatSize(limits.maxTotalBytes),
      maxLength: formatNumber(MAX_NAME_LENGTH),
    },
  };
}
