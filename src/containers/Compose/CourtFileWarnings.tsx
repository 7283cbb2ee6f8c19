import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import type { CourtFindings } from '../../core/outbox/courtFileCheck';
import {
  MAX_COURT_NAME_LENGTH,
  type NameFinding,
} from '../../core/outbox/courtFileNames';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppDispatch } from '../../hooks/useStore';
import type { DraftAttachment } from '../../models/attachments';
import { repairDraftFileNames } from '../../reducers/outbox';
import { Text } from '../../styles/Text';

interface NameWarningProps {
  finding: NameFinding;
  onRepair: () => void;
}

function NameWarning({
  finding: { fileCount, issue, repairedName },
  onRepair,
}: NameWarningProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <Text size="xs" color="attention" className="min-w-0 grow basis-48">
        {t(`compose.court.${issue}`, { limit: MAX_COURT_NAME_LENGTH })}{' '}
        <Trans
          i18nKey={
            fileCount > 1
              ? 'compose.court.suggestions'
              : 'compose.court.suggestion'
          }
          count={fileCount - 1}
          values={{ name: repairedName }}
          components={{
            name: <Text size="xs" weight="bold" color="attention" />,
          }}
        />
      </Text>
      <Button
        variant="secondary"
        size="small"
        label={t('compose.court.repair', { count: fileCount })}
        onPress={onRepair}
      />
    </View>
  );
}

interface FileWarningProps {
  type: 'wrongFormat' | 'emptyFile';
  files: readonly DraftAttachment[];
}

function FileWarning({ type, files }: FileWarningProps): ReactNode {
  const { t } = useTranslation();
  const [firstFile] = files;
  return (
    firstFile && (
      <Text size="xs" color="attention">
        {t(`compose.court.${type}`, {
          count: files.length,
          name: firstFile.fileName,
        })}
      </Text>
    )
  );
}

interface CourtFileWarningsProps {
  draftId: string;
  findings: CourtFindings;
}

/** The last row of a card of files. */
export function CourtFileWarnings({
  draftId,
  findings: { invalidNames, wrongFormatFiles, emptyFiles },
}: CourtFileWarningsProps): ReactNode {
  const dispatch = useAppDispatch();
  const accountId = useActiveAccount().id;
  return (
    <View className="gap-2 bg-attention-tint px-4 py-3">
      {invalidNames && (
        <NameWarning
          finding={invalidNames}
          onRepair={() => dispatch(repairDraftFileNames(accountId, draftId))}
        />
      )}
      <FileWarning type="wrongFormat" files={wrongFormatFiles} />
      <FileWarning type="emptyFile" files={emptyFiles} />
    </View>
  );
}
