import type { RootScreenProps } from '../../navigation/routes';
import { ConnectionNotice } from '../../ui/ConnectionNotice';
import { EmployeeList } from '../employees/EmployeeList';

export function ChooseHolderScreen({ navigation }: RootScreenProps<'ChooseHolder'>) {
  return (
    <EmployeeList
      status="active"
      notice={<ConnectionNotice />}
      onSelect={({ id, displayName: name }) => navigation.popTo('IssueCard', { holder: { id, name } })}
    />
  );
}
