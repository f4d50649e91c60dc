import { useTranslation } from 'react-i18next';
import { BusinessMealScreen } from '../features/expense-records/BusinessMealScreen';
import { LostReceiptScreen } from '../features/expense-records/LostReceiptScreen';
import { ChooseTransactionScreen } from '../features/inbox/ChooseTransactionScreen';
import { InboxItemScreen } from '../features/inbox/InboxItemScreen';
import { InboxScreen } from '../features/inbox/InboxScreen';
import { ScanButton } from '../features/inbox/ScanButton';
import { Stack } from './root-stack';
import { useScreenOptions } from './screen-options';

/** Returns the root stack's screens for the receipt inbox and the expense records. */
export function useInboxScreens() {
  const { t } = useTranslation(['inbox', 'expenseRecords']);
  const { modalOptions } = useScreenOptions();

  return (
    <>
      <Stack.Screen
        name="Inbox"
        component={InboxScreen}
        options={{ title: t('title'), headerRight: () => <ScanButton hasBackground={false} /> }}
      />
      <Stack.Screen name="InboxItem" component={InboxItemScreen} options={{ title: t('receipt') }} />
      <Stack.Screen
        name="ChooseTransaction"
        component={ChooseTransactionScreen}
        options={{ title: t('choose') }}
      />

      <Stack.Group screenOptions={modalOptions}>
        <Stack.Screen
          name="LostReceipt"
          component={LostReceiptScreen}
          options={{ title: t('expenseRecords:declaration.title') }}
        />
        <Stack.Screen
          name="BusinessMeal"
          component={BusinessMealScreen}
          options={{ title: t('expenseRecords:meal.title') }}
        />
      </Stack.Group>
    </>
  );
}
