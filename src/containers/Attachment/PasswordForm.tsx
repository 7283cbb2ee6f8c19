import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ScrollBody } from '../../components/ScrollBody';
import { TextField } from '../../components/TextField';

interface PasswordFormProps {
  wasRejected: boolean;
  onSubmit: (password: string) => void;
}

export function PasswordForm({
  wasRejected,
  onSubmit,
}: PasswordFormProps): ReactNode {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const isEmpty = password === '';

  const handleSubmit = (): void => {
    if (!isEmpty) {
      onSubmit(password);
    }
  };

  return (
    <ScrollBody>
      <Callout
        tone="attention"
        icon="lock-outline"
        title={t('attachments.password.title')}
        text={t('attachments.password.text')}
      />
      <TextField
        label={t('attachments.password.label')}
        value={password}
        error={wasRejected && isEmpty ? t('attachments.password.wrong') : null}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={setPassword}
        onSubmitEditing={handleSubmit}
      />
      <Button
        variant="secondary"
        icon="lock-open-variant-outline"
        label={t('attachments.password.submit')}
        isDisabled={isEmpty}
        onPress={handleSubmit}
      />
    </ScrollBody>
  );
}
