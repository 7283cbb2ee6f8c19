import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { SectionLabel } from '../../components/SectionLabel';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { THEME_PREFERENCES, type ThemePreference } from '../../models/settings';
import {
  selectThemePreference,
  setThemePreference,
} from '../../reducers/settings';
import { Text } from '../../styles/Text';

function ThemeOption({
  preference,
}: {
  preference: ThemePreference;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const isSelected = useAppSelector(selectThemePreference) === preference;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() =>
        void dispatch(setThemePreference(preference)).catch(showError)
      }
      className={clsx(
        'min-h-11 min-w-[30%] grow items-center justify-center rounded-xl px-3 active:opacity-60',
        isSelected ? 'bg-accent' : 'bg-surface',
      )}
    >
      <Text weight="bold" color={isSelected ? 'black' : 'ink'}>
        {t(`settings.themes.${preference}`)}
      </Text>
    </Pressable>
  );
}

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel label={t('settings.appearance')} />
      <View
        role="radiogroup"
        aria-label={t('settings.appearance')}
        className="flex-row flex-wrap rounded-2xl bg-surface p-1.5"
      >
        {THEME_PREFERENCES.map(preference => (
          <ThemeOption key={preference} preference={preference} />
        ))}
      </View>
    </>
  );
}
