import { getCalendarMonth } from '@corporate-card/core/periods';
import {
  listAccountingTransactionsQuerySchema,
  type AccountingStatus,
} from '@corporate-card/core/schemas/accounting';
import { useState } from 'react';
import { useSearchParams } from 'react-router';
import { useProfile } from '../../session/profile';

const filterSchemas = listAccountingTransactionsQuerySchema.shape;

/** The month and the status filter, kept in the URL. An invalid value is ignored. */
export function useMonthFilter() {
  const { timeZone } = useProfile().company;
  const [currentMonth] = useState(() => getCalendarMonth(new Date(), timeZone));
  const [searchParams, setSearchParams] = useSearchParams();
  const month = filterSchemas.month.safeParse(searchParams.get('month')).data ?? currentMonth;
  return {
    month,
    currentMonth,
    status: filterSchemas.status.safeParse(searchParams.get('status')).data,
    setMonth: (newMonth: string) => setSearchParams({ month: newMonth }, { preventScrollReset: true }),
    setStatus: (status: AccountingStatus | undefined) =>
      setSearchParams(status ? { month, status } : { month }, { replace: true, preventScrollReset: true }),
  };
}
