import type { RootScreenProps } from '../../navigation/routes';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { EmployeeList } from '../employees/EmployeeList';
import { useEmployeeList } from '../employees/use-employees';

export function ChooseHolderScreen({ navigation }: RootScreenProps<'ChooseHolder'>) {
  const { data: employees } = useEmployeeList({ status: 'active' });
  return (
    <EmployeeList
      status="active"
      summary={employees && <ConnectionNotice />}
      onSelect={({ id, displayName: name }) => navigation.popTo('IssueCard', { holder: { id, name } })}
    />
  );
}
