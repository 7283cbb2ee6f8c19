import type { ReactNode } from 'react';

import { requestCourtMail } from '../controlClient';
import type { DeviceControls } from '../device/deviceControls';
import { ActionRow } from './rows';

interface EventButtonsProps {
  controls: DeviceControls;
}

export function EventButtons({ controls }: EventButtonsProps): ReactNode {
  const sendCourtMail = async (): Promise<void> => {
    await requestCourtMail();
    // A return to the foreground makes the app fetch at once.
    await controls.spendMinutesInBackground(0);
  };

  return (
    <>
      <ActionRow
        icon="bank-outline"
        label="A court sends mail"
        successText="Delivered to the personal mailbox"
        onPress={sendCourtMail}
      />
      <ActionRow
        icon="timer-sand"
        label="6 minutes in the background"
        onPress={() => controls.spendMinutesInBackground(6)}
      />
      <ActionRow
        icon="account-plus-outline"
        label="Enrol another face"
        successText="The next unlock needs the PIN"
        onPress={controls.changeBiometricsEnrolment}
      />
    </>
  );
}
