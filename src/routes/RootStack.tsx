import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheets } from '../components/sheets/useSheets';
import { AttachmentPreviewScreen } from '../containers/Attachment/AttachmentPreviewScreen';
import { ComposeScreen } from '../containers/Compose/ComposeScreen';
import { IncomingFilesScreen } from '../containers/Compose/IncomingFilesScreen';
import { DirectoryScreen } from '../containers/Directory/DirectoryScreen';
import { PendingActionsScreen } from '../containers/Folders/PendingActionsScreen';
import { AppPinSetupScreen } from '../containers/Onboarding/AppPinSetupScreen';
import { CertificatePinScreen } from '../containers/Onboarding/CertificatePinScreen';
import { ScannerScreen } from '../containers/Onboarding/ScannerScreen';
import { WelcomeScreen } from '../containers/Onboarding/WelcomeScreen';
import { ChangePinScreen } from '../containers/Settings/ChangePinScreen';
import { MailboxSettingsScreen } from '../containers/Settings/MailboxSettingsScreen';
import { SettingsScreen } from '../containers/Settings/SettingsScreen';
import { useAppSelector } from '../hooks/useStore';
import type { RootStackParamList } from '../models/navigation';
import { selectActiveAccount, selectAppPhase } from '../reducers/accounts';
import { MailLayout } from './MailLayout';
import { STACK_OPTIONS } from './stackOptions';
import { useIncomingFilesRoute } from './useIncomingFilesRoute';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The app's phase decides which routes exist; the first one is the start. */
export function RootStack(): ReactNode {
  const phase = useAppSelector(selectAppPhase);
  const accountId = useAppSelector(state => selectActiveAccount(state)?.id);
  const { left, right } = useSafeAreaInsets();
  const { dismissAllSheets } = useSheets();

  useEffect(() => dismissAllSheets, [dismissAllSheets, phase, accountId]);
  useIncomingFilesRoute(phase === 'mail');

  return (
    <Stack.Navigator
      screenOptions={{
        ...STACK_OPTIONS,
        contentStyle: { paddingLeft: left, paddingRight: right },
      }}
    >
      {phase === 'onboarding' && (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      {phase === 'pinSetup' && (
        <Stack.Screen name="AppPinSetup" component={AppPinSetupScreen} />
      )}
      {phase === 'mail' && (
        <>
          <Stack.Screen name="Mail" component={MailLayout} />
          <Stack.Group navigationKey={accountId}>
            <Stack.Screen
              name="PendingActions"
              component={PendingActionsScreen}
            />
            <Stack.Screen
              name="AttachmentPreview"
              component={AttachmentPreviewScreen}
            />
            <Stack.Screen name="Compose" component={ComposeScreen} />
            <Stack.Screen name="Directory" component={DirectoryScreen} />
          </Stack.Group>
          <Stack.Screen name="IncomingFiles" component={IncomingFilesScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen
            name="MailboxSettings"
            component={MailboxSettingsScreen}
          />
          <Stack.Screen name="ChangePin" component={ChangePinScreen} />
        </>
      )}
      <Stack.Group navigationKey={phase}>
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="CertificatePin" component={CertificatePinScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
