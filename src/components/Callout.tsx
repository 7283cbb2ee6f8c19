import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon, type IconName } from '../styles/Icon';
import { Text } from '../styles/Text';
import { type Tone, TONES } from '../styles/tones';
import { Button } from './Button';

interface CalloutAction {
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

interface CalloutProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  text?: string;
  /** Makes the whole callout a button with a chevron. */
  onPress?: () => void;
  /** Announces the callout when it appears or its text changes. */
  isAlert?: boolean;
  /** Buttons under the text, skipping `false`; not together with `onPress`. */
  actions?: readonly (CalloutAction | false)[];
  className?: string;
}

/** A tinted card for a warning, an error or a hint. */
export function Callout({
  tone,
  icon,
  title,
  text,
  onPress,
  isAlert = false,
  actions = [],
  className,
}: CalloutProps): ReactNode {
  useAnnouncement(isAlert ? compact([title, text]).join('. ') : null);
  const { background, color } = TONES[tone];
  const classes = clsx('gap-3 rounded-2xl px-4 py-3', background, className);
  const buttons = compact(actions);
  const content = (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} color={color} />
      <View className="flex-1">
        {title !== undefined && (
          <Text weight="bold" color={color}>
            {title}
          </Text>
        )}
        {text !== undefined && (
          <Text size={title ? 'xs' : 'sm'} color={color}>
            {text}
          </Text>
        )}
      </View>
      {onPress && <Icon name="chevron-right" color={color} />}
    </View>
  );
  if (onPress) {
    return (
      <Pressable
        role="button"
        onPress={() => onPress()}
        className={clsx(classes, 'active:opacity-60')}
      >
        {content}
      </Pressable>
    );
  }
  return (
    <View role={isAlert ? 'alert' : undefined} className={classes}>
      {content}
      {buttons.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {buttons.map(button => (
            <Button
              key={button.label}
              {...button}
              variant="secondary"
              size="small"
              className="max-w-full grow"
            />
          ))}
        </View>
      )}
    </View>
  );
}
