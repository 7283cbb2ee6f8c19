import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getFileKind } from '../../core/attachments/fileTypes';
import type { FileKind } from '../../models/attachments';
import { Icon, type IconName } from '../../styles/Icon';
import { type Tone, TONES } from '../../styles/tones';

const ICONS: Record<FileKind, { name: IconName; tone: Tone }> = {
  pdf: { name: 'file-pdf-box', tone: 'danger' },
  image: { name: 'image', tone: 'success' },
  document: { name: 'file-document', tone: 'info' },
  spreadsheet: { name: 'file-table', tone: 'success' },
  presentation: { name: 'file-presentation-box', tone: 'attention' },
  text: { name: 'text-box', tone: 'neutral' },
  xml: { name: 'xml', tone: 'neutral' },
  email: { name: 'email', tone: 'info' },
  archive: { name: 'folder-zip', tone: 'attention' },
  audio: { name: 'microphone', tone: 'info' },
  video: { name: 'video', tone: 'info' },
  signature: { name: 'signature-freehand', tone: 'neutral' },
  other: { name: 'file', tone: 'neutral' },
};

export function FileIcon({ mimeType }: { mimeType: string }): ReactNode {
  const { name, tone } = ICONS[getFileKind(mimeType)];
  const { background, color } = TONES[tone];
  return (
    <View
      className={clsx(
        'h-10 w-10 items-center justify-center rounded-xl',
        background,
      )}
    >
      <Icon name={name} size={22} color={color} />
    </View>
  );
}
