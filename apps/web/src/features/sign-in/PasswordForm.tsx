import { passwordLinkSchema, type PasswordLinkInput } from '@corporate-card/core/schemas/onboarding';
import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Form } from '../../ui/form/Form';
import { NewPasswordField } from '../../ui/form/PasswordField';
import { SubmitButton } from '../../ui/form/SubmitButton';

interface PasswordFormProps {
  token: string;
  email: string;
  fieldLabel: string;
  submitLabel: string;
  mutation: UseMutationResult<void, Error, PasswordLinkInput>;
}

/** Sets a password with the token of an emailed link. */
export function PasswordForm({ token, email, fieldLabel, submitLabel, mutation }: PasswordFormProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordLinkSchema),
    defaultValues: { token, password: '' },
  });
  return (
    <Form onSubmit={handleSubmit((input) => mutation.mutate(input))}>
      <NewPasswordField control={control} name="password" label={fieldLabel} email={email} autoFocus />
      <SubmitButton submission={mutation}>{submitLabel}</SubmitButton>
    </Form>
  );
}
