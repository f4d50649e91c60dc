import type { CompanyCurrency } from '@corporate-card/core/currencies';
import { registrationSchema } from '@corporate-card/core/schemas/onboarding';
import { addressSchema } from '@corporate-card/core/schemas/primitives';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

const companyFormSchema = registrationSchema.shape.company.extend({
  address: addressSchema.safeExtend({
    line2: z
      .string()
      .transform((text): string | undefined => text.trim() || undefined)
      .pipe(addressSchema.shape.line2),
  }),
});

export function useCompanyForm() {
  return useForm({
    resolver: zodResolver(companyFormSchema),
    defaultValues: {
      name: '',
      address: { line1: '', line2: '', postalCode: '', city: '', country: 'DE' },
      currency: 'EUR' as CompanyCurrency,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  });
}

export type CompanyForm = ReturnType<typeof useCompanyForm>;

export function useAdminForm() {
  return useForm({
    resolver: zodResolver(registrationSchema.shape.admin),
    defaultValues: { firstName: '', lastName: '', phoneNumber: '', email: '' },
  });
}

export type AdminForm = ReturnType<typeof useAdminForm>;
