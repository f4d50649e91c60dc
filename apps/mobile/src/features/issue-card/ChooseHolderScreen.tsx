import type { RootScreenProps } from '../../navigation/routes';
import { EmployeeList } from '../employees/EmployeeList';

export function ChooseHolderScreen({ navigation }: RootScreenProps<'ChooseHolder'>) {
  return (
    <EmployeeList
      status="active"
      onSelect={({ id, displayName: name }) => navigation.popTo('IssueCard', { holder: { id, name } })}
    />
  );
}
