import { useTranslation } from 'react-i18next';
import { ConfirmPasswordScreen } from '../features/card-details/ConfirmPasswordScreen';
import { CardDetailScreen } from '../features/cards/CardDetailScreen';
import { ReplaceCardScreen } from '../features/cards/ReplaceCardScreen';
import { ReportCardSheet } from '../features/cards/ReportCardSheet';
import { SpendingRulesScreen } from '../features/cards/SpendingRulesScreen';
import { RequestCardScreen } from '../features/holder-requests/RequestCardScreen';
import { RequestLimitScreen } from '../features/holder-requests/RequestLimitScreen';
import { PerkDetailScreen } from '../features/perks/PerkDetailScreen';
import { PerksScreen } from '../features/perks/PerksScreen';
import { ActivateCardScreen } from '../features/physical-cards/ActivateCardScreen';
import { SetPinScreen } from '../features/physical-cards/SetPinScreen';
import { NotificationSettingsScreen } from '../features/push/NotificationSettingsScreen';
import { AddReceiptSheet } from '../features/receipts/AddReceiptSheet';
import { MissingReceiptsScreen } from '../features/receipts/MissingReceiptsScreen';
import { ReceiptViewerScreen } from '../features/receipts/viewer/ReceiptViewerScreen';
import { RequestDecisionScreen } from '../features/request-decisions/RequestDecisionScreen';
import { ChangePasswordScreen } from '../features/settings/ChangePasswordScreen';
import { DevicesScreen } from '../features/settings/DevicesScreen';
import { EditProfileScreen } from '../features/settings/EditProfileScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { CardTransactionsScreen } from '../features/transactions/CardTransactionsScreen';
import { TransactionDetailScreen } from '../features/transactions/TransactionDetailScreen';
import { SignOutWithUploadsSheet } from '../features/upload-queue/SignOutWithUploadsSheet';
import { AddToWalletSheet } from '../features/wallet/AddToWalletSheet';
import { useServices } from '../services/ServicesContext';
import { useProfile } from '../session/use-profile';
import { PromptSheet } from '../ui/PromptSheet';
import { Stack } from './root-stack';
import { useScreenOptions } from './screen-options';
import { TabNavigator } from './TabNavigator';
import { useAdminScreens } from './use-admin-screens';
import { useInboxScreens } from './use-inbox-screens';

export function SignedInNavigator() {
  const { stackOptions, modalOptions, sheetOptions } = useScreenOptions();
  const { sheets } = useServices();
  const { role } = useProfile().user;
  const inboxScreens = useInboxScreens();
  const adminScreens = useAdminScreens();
  const { t } = useTranslation([
    'general',
    'cards',
    'perks',
    'physicalCards',
    'holderRequests',
    'push',
    'requestDecisions',
    'receipts',
    'settings',
  ]);

  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
      {/* These can show another employee's data, so a change of the role closes them. */}
      <Stack.Group navigationKey={role}>
        <Stack.Screen name="CardDetail" component={CardDetailScreen} />
        <Stack.Screen
          name="SpendingRules"
          component={SpendingRulesScreen}
          options={{ title: t('cards:rules.title') }}
        />
        <Stack.Screen
          name="CardTransactions"
          component={CardTransactionsScreen}
          options={{ title: t('general:tabs.transactions') }}
        />
        <Stack.Screen name="TransactionDetail" component={TransactionDetailScreen} />
        <Stack.Screen
          name="RequestDecision"
          component={RequestDecisionScreen}
          options={{ title: t('requestDecisions:title') }}
        />
      </Stack.Group>
      <Stack.Screen
        name="MissingReceipts"
        component={MissingReceiptsScreen}
        options={{ title: t('receipts:missing.title') }}
      />
      <Stack.Screen name="Perks" component={PerksScreen} options={{ title: t('perks:title') }} />
      <Stack.Screen name="PerkDetail" component={PerkDetailScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: t('settings:title') }} />
      <Stack.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
        options={{ title: t('push:title') }}
      />
      <Stack.Screen
        name="Devices"
        component={DevicesScreen}
        options={{ title: t('settings:devices.title') }}
      />

      <Stack.Group screenOptions={modalOptions}>
        <Stack.Screen
          name="SetPin"
          component={SetPinScreen}
          options={{ title: t('physicalCards:pin.title') }}
        />
        <Stack.Screen
          name="ReceiptViewer"
          navigationKey={role}
          component={ReceiptViewerScreen}
          options={{ presentation: 'fullScreenModal' }}
        />
        <Stack.Screen name="ConfirmPassword" component={ConfirmPasswordScreen} />
        <Stack.Screen
          name="EditProfile"
          component={EditProfileScreen}
          options={{ title: t('settings:profile.title') }}
        />
        <Stack.Screen
          name="ChangePassword"
          component={ChangePasswordScreen}
          options={{ title: t('settings:password.title') }}
        />
        <Stack.Screen
          name="RequestCard"
          component={RequestCardScreen}
          options={{ title: t('holderRequests:card.title') }}
        />
        <Stack.Screen
          name="RequestLimit"
          component={RequestLimitScreen}
          options={{ title: t('holderRequests:limit.title') }}
        />
        <Stack.Screen
          name="ReplaceCard"
          component={ReplaceCardScreen}
          options={{ title: t('cards:replacement.title') }}
        />
        <Stack.Screen
          name="ActivateCard"
          component={ActivateCardScreen}
          options={{ title: t('physicalCards:activation.title') }}
        />
      </Stack.Group>

      <Stack.Group screenOptions={sheetOptions} screenLayout={sheets.screenLayout}>
        <Stack.Screen name="Prompt" component={PromptSheet} />
        <Stack.Screen name="AddReceipt" component={AddReceiptSheet} />
        <Stack.Screen name="SignOutWithUploads" component={SignOutWithUploadsSheet} />
        <Stack.Screen name="AddToWallet" component={AddToWalletSheet} />
        <Stack.Screen name="ReportCard" component={ReportCardSheet} />
      </Stack.Group>

      {inboxScreens}
      {adminScreens}
    </Stack.Navigator>
  );
}
