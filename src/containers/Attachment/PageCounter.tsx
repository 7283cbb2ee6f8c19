import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useSheets } from '../../components/sheets/useSheets';
import { Text } from '../../styles/Text';

interface PageCounterProps {
  page: number;
  pageCount: number;
  onJump: (page: number) => void;
}

export function PageCounter({
  page,
  pageCount,
  onJump,
}: PageCounterProps): ReactNode {
  const { t } = useTranslation();
  const { showTextPrompt } = useSheets();

  const submitPage = (text: string): Promise<string | null> => {
    const target = Number(text);
    if (!Number.isInteger(target) || target < 1 || target > pageCount) {
      return Promise.resolve(t('attachments.pages.invalid', { pageCount }));
    }
    onJump(target);
    return Promise.resolve(null);
  };

  const handlePress = (): void =>
    showTextPrompt({
      title: t('attachments.pages.title'),
      label: t('attachments.pages.label', { pageCount }),
      submitLabel: t('attachments.pages.submit'),
      inputMode: 'numeric',
      onSubmit: submitPage,
    });

  return (
    <Pressable
      role="button"
      aria-label={t('attachments.pages.counterLabel', { page, pageCount })}
      onPress={handlePress}
      className="absolute right-4 top-2.5 min-h-11 justify-center active:opacity-60"
    >
      <View className="rounded-full bg-black px-3.5 py-1.5 opacity-80">
        <Text weight="bold" color="white">
          {t('attachments.pages.counter', { page, pageCount })}
        </Text>
      </View>
    </Pressable>
  );
}
