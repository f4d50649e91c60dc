import type { RootScreenProps } from '../../navigation/routes';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { FilteredTransactionFeed } from '../transactions/FilteredTransactionFeed';

export function EmployeeTransactionsScreen({ route }: RootScreenProps<'EmployeeTransactions'>) {
  const { employeeId, missingReceipt } = route.params;
  return (
    <FilteredTransactionFeed
      scope="company"
      holderId={employeeId}
      missingReceipt={missingReceipt}
      notice={<ConnectionNotice />}
    />
  );
}
