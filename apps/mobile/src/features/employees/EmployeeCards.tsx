import type { Employee } from '@corporate-card/core/schemas/employees';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { Skeleton } from '../../ui/Skeleton';
import { CardRow } from '../cards/CardRow';
import { useHolderCards } from '../cards/use-cards';
import { SkeletonCardRows } from './EmployeeSkeleton';

function CardList({ employee }: { employee: Employee }) {
  const { t } = useTranslation(['employees', 'general', 'issueCard']);
  const navigation = useNavigation();
  const { cards, query } = useHolderCards(employee.id);
  const holder = { id: employee.id, name: employee.displayName };

  if (cards.length === 0 && query.isError) {
    return (
      <Notice
        tone="warning"
        message={t('cardsFailed')}
        action={{ label: t('general:retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  if (cards.length === 0 && query.isPending) {
    return (
      <Skeleton>
        <SkeletonCardRows rowCount={employee.cardCount + 1} />
      </Skeleton>
    );
  }
  if (cards.length === 0 && employee.status !== 'active') return <Notice message={t('noCards')} />;
  return (
    <Group>
      {cards.map((card) => (
        <CardRow key={card.id} card={card} isHolderDisabled={employee.status === 'disabled'} />
      ))}
      {employee.status === 'active' && (
        <Row
          icon={Plus}
          title={t('issueCard:title')}
          subtitle={cards.length === 0 ? t('noCardsYet') : null}
          onPress={() => navigation.navigate('IssueCard', { holder })}
        />
      )}
    </Group>
  );
}

export function EmployeeCards({ employee }: { employee: Employee }) {
  const { t } = useTranslation('employees');
  return (
    <>
      <SectionHeader title={t('cards')} />
      <CardList employee={employee} />
    </>
  );
}
