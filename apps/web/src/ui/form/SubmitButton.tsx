import { Button } from '../Button';
import { ErrorNotice } from '../Notice';

/** The state of the mutation that a form runs. */
export interface Submission {
  isPending: boolean;
  error: Error | null;
}

interface SubmitButtonProps {
  submission: Submission;
  children: string;
}

/** The end of a full-page form: the error of the last submission, and the button. */
export function SubmitButton({ submission, children }: SubmitButtonProps) {
  return (
    <>
      <ErrorNotice error={submission.error} />
      <Button type="submit" size="large" isLoading={submission.isPending}>
        {children}
      </Button>
    </>
  );
}
