import {
  getDefaultAccounts,
  getDefaultSchedule,
  type AccountFormat,
  type ExportTarget,
} from '@corporate-card/core/ledger-accounts';
import {
  updateAccountingSettingsSchema,
  type AccountingSettings,
  type UpdateAccountingSettingsInput,
} from '@corporate-card/core/schemas/accounting';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Resolver } from 'react-hook-form';
import type { z } from 'zod';

export type SetupOutput = z.output<typeof updateAccountingSettingsSchema>;

const validateSettings = zodResolver(updateAccountingSettingsSchema);

// The DATEV numbers are hidden for other targets, where an invalid one must not block saving.
const resolver: Resolver<UpdateAccountingSettingsInput, unknown, SetupOutput> = (values, ...parameters) => {
  const isDatev = values.exportTarget === 'datev';
  return validateSettings(
    isDatev ? values : { ...values, consultantNumber: null, clientNumber: null },
    ...parameters,
  );
};

function hasSameFormat(first: AccountFormat, second: AccountFormat): boolean {
  return (
    first.exportTarget === second.exportTarget &&
    first.chartOfAccounts === second.chartOfAccounts &&
    first.accountLength === second.accountLength
  );
}

/** Account numbers belong to one format: the saved ones apply to the saved format, the defaults to any other. */
function getMapping(format: AccountFormat, saved: AccountingSettings) {
  const { cardAccount, cashbackAccount, categoryAccounts } = hasSameFormat(format, saved)
    ? saved
    : getDefaultAccounts(format);
  return { cardAccount, cashbackAccount, categoryAccounts };
}

function getTargetValues(format: AccountFormat, saved: AccountingSettings) {
  const { exportTarget } = format;
  const schedule = exportTarget === saved.exportTarget ? saved.schedule : getDefaultSchedule(exportTarget);
  return { exportTarget, schedule, ...getMapping(format, saved) };
}

export function useSetupForm(saved: AccountingSettings, initialTarget: ExportTarget) {
  const form = useForm<UpdateAccountingSettingsInput, unknown, SetupOutput>({
    resolver,
    defaultValues: { ...saved, ...getTargetValues({ ...saved, exportTarget: initialTarget }, saved) },
  });
  const [exportTarget, chartOfAccounts = saved.chartOfAccounts, accountLength = saved.accountLength] =
    useWatch({
      control: form.control,
      name: ['exportTarget', 'chartOfAccounts', 'accountLength'],
    });

  function replaceValues(getValues: (format: AccountFormat) => Partial<UpdateAccountingSettingsInput>): void {
    const values = form.getValues();
    form.reset({ ...values, ...getValues({ ...saved, ...values }) }, { keepDefaultValues: true });
  }

  return {
    ...form,
    format: { exportTarget, chartOfAccounts, accountLength },
    handleTargetChange: () => replaceValues((format) => getTargetValues(format, saved)),
    handleChartChange: () => replaceValues((format) => getMapping(format, saved)),
  };
}

export type SetupForm = ReturnType<typeof useSetupForm>;
