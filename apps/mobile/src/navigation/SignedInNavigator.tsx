import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { CardDetailScreen } from '../features/cards/CardDetailScreen';
import { ReportCardSheet } from '../features/cards/ReportCardSheet';
import { SpendingRulesScreen } from '../features/cards/SpendingRulesScreen';
import { CardTransactionsScreen } from '../features/transactions/CardTransactionsScreen';
import { TransactionDetailScreen } from '../features/transactions/TransactionDetailScreen';
import { PromptSheet } from '../ui/PromptSheet';
import type { RootStackParamList } from './routes';
import { useScreenOptions } from './screen-options';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function SignedInNavigator() {
  const { stackOptions, modalOptions, sheetOptions } = useScreenOptions();
  const { t } = useTranslation(['general', 'cards']);

  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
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

      <Stack.Group screenOptions={modalOptions}>{null}</Stack.Group>

      <Stack.Group screenOptions={sheetOptions}>
        <Stack.Screen name="Prompt" component={PromptSheet} />
        <Stack.Screen name="ReportCard" component={ReportCardSheet} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
