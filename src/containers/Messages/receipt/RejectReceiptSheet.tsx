import {
  getTextLength,
  MAX_REJECT_REASON_LENGTH,
  rejectReasonSchema,
} from '@siegelpost/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '../../../components/Card';
import { SelectionMark } from '../../../components/SelectionMark';
import { TextField } from '../../../components/TextField';
import { applyRejectGround } from '../../../core/mail/rejectReason';
import { useActiveAccount } from '../../../hooks/useActiveAccount';
import { useAppDispatch } from '../../../hooks/useStore';
import { rejectReceipt } from '../../../reducers/mail';
import { Text } from '../../../styles/Text';
import { AnswerSheet, type ReceiptSheetProps } from './AnswerSheet';

const OFFICIAL_GROUNDS = ['notParty', 'unclear', 'certificate'] as const;

interface GroundOptionProps {
  ground: string;
  isChecked: boolean;
  onPress: () => void;
}

function GroundOption({
  ground,
  isChecked,
  onPress,
}: GroundOptionProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={isChecked}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 px-4 py-2.5 active:bg-inset"
    >
      <SelectionMark isSelected={isChecked} />
      <Text className="flex-1">{ground}</Text>
    </Pressable>
  );
}

interface RejectReceiptSheetProps extends ReceiptSheetProps {
  initialReason: string;
  onReasonChange: (reason: string) => void;
}

export function RejectReceiptSheet({
  initialReason,
  onReasonChange,
  ...props
}: RejectReceiptSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useActiveAccount();
  const [reason, setReason] = useState(initialReason);
  const grounds = OFFICIAL_GROUNDS.map(key =>
    t(`receipts.reject.grounds.${key}`),
  );
  const length = getTextLength(reason);
  const excessLength = length - MAX_REJECT_REASON_LENGTH;

  const handleChange = (newReason: string): void => {
    setReason(newReason);
    onReasonChange(newReason);
  };

  return (
    <AnswerSheet
      {...props}
      title={t('receipts.reject.title')}
      submitLabel={t('receipts.reject.submit')}
      isSubmitDisabled={!rejectReasonSchema.safeParse(reason).success}
      onSubmit={() =>
        dispatch(rejectReceipt(account.id, props.message.id, reason))
      }
    >
      <View role="radiogroup" aria-label={t('receipts.reject.groundsLabel')}>
        <Card>
          {grounds.map(ground => (
            <GroundOption
              key={ground}
              ground={ground}
              isChecked={reason.startsWith(ground)}
              onPress={() =>
                handleChange(applyRejectGround(reason, ground, grounds))
              }
            />
          ))}
        </Card>
      </View>
      <TextField
        multiline
        label={t('receipts.reject.reason')}
        placeholder={t('receipts.reject.placeholder')}
        hint={`${length} / ${MAX_REJECT_REASON_LENGTH}`}
        error={
          excessLength > 0
            ? t('receipts.reject.tooLong', { count: excessLength })
            : null
        }
        value={reason}
        onChangeText={handleChange}
      />
    </AnswerSheet>
  );
}
