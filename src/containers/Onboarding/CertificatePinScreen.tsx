import { delay } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import {
  type EnrolmentFailure,
  getEnrolmentFailure,
} from '../../core/enrolment/enrolmentError';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../models/navigation';
import { selectAppPhase } from '../../reducers/accounts';
import {
  getEnrolmentTarget,
  submitCertificatePin,
} from '../../reducers/enrolment';
import { Text } from '../../styles/Text';

/** Scanner and Certificate PIN. */
const ENROLMENT_SCREEN_COUNT = 2;

export function CertificatePinScreen({
  navigation,
}: ScreenProps<'CertificatePin'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFirstMailbox = useAppSelector(selectAppPhase) === 'onboarding';
  const [target] = useState(() => dispatch(getEnrolmentTarget()));
  const [pin, setPin] = useState('');
  const [isPinVisible, setIsPinVisible] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<EnrolmentFailure | null>(null);
  const replacedAccount = target?.replacedAccount;

  const leaveEnrolment = (): void => {
    if (replacedAccount) {
      navigation.pop(ENROLMENT_SCREEN_COUNT);
    } else {
      navigation.popTo('Mail');
    }
  };

  const handleSuccess = (): void => {
    // After the first mailbox the app's phase changes, and the routes with it.
    if (isFirstMailbox) {
      return;
    }
    showToast({
      text: t(
        replacedAccount
          ? 'onboarding.certificatePin.replaced'
          : 'onboarding.certificatePin.added',
      ),
    });
    if (navigation.isFocused()) {
      leaveEnrolment();
    }
  };

  const handleFailure = (error: unknown): void => {
    const newFailure = getEnrolmentFailure(error);
    if (newFailure !== 'wrong_pin') {
      Keyboard.dismiss();
    }
    setFailure(newFailure);
    setIsSubmitting(false);
  };

  const handleSubmit = async (): Promise<void> => {
    if (isSubmitting) {
      return;
    }
    setFailure(null);
    setIsSubmitting(true);
    // Opening the file blocks the JavaScript thread, so the spinner mounts first.
    await delay(0);
    await dispatch(submitCertificatePin(pin)).then(
      handleSuccess,
      handleFailure,
    );
  };

  return (
    <Screen
      header={
        <Header
          title={t(
            replacedAccount ? 'mailboxes.replaceCertificate' : 'mailboxes.add',
          )}
          subtitle={replacedAccount?.displayName}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <BottomBar>
          <Button
            label={t('onboarding.certificatePin.submit')}
            isBusy={isSubmitting}
            onPress={() => void handleSubmit()}
          />
        </BottomBar>
      }
    >
      <ScrollBody>
        <Text role="heading" size="xl" weight="bold" className="px-1">
          {t('onboarding.certificatePin.title')}
        </Text>
        <TextField
          label={t('onboarding.certificatePin.label')}
          value={pin}
          error={
            failure === 'wrong_pin' ? t('onboarding.failures.wrong_pin') : null
          }
          autoFocus
          secureTextEntry={!isPinVisible}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="go"
          submitBehavior="submit"
          onChangeText={setPin}
          onSubmitEditing={() => void handleSubmit()}
          trailing={
            <IconButton
              icon={isPinVisible ? 'eye-off-outline' : 'eye-outline'}
              label={t(
                isPinVisible
                  ? 'onboarding.certificatePin.hide'
                  : 'onboarding.certificatePin.show',
              )}
              color="muted"
              onPress={() => setIsPinVisible(!isPinVisible)}
            />
          }
        />
        {failure !== null && failure !== 'wrong_pin' && (
          <Callout
            isAlert
            tone="danger"
            icon="alert-circle-outline"
            text={t(`onboarding.failures.${failure}`)}
          />
        )}
        <Text color="muted" className="px-1">
          {t(
            replacedAccount
              ? 'onboarding.certificatePin.replacingText'
              : 'onboarding.certificatePin.text',
          )}
        </Text>
        <Card>
          <ListRow
            leading={<Avatar icon="certificate-outline" tone="attention" />}
            title={t('common.safeId')}
            subtitle={target?.safeId}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
