import { useLocation } from 'react-router';

/** The navigation state that other pages pass to the sign-in and password reset pages. */
interface SignInState {
  email?: string;
  returnPath?: string;
}

export function useSignInState(): SignInState {
  return (useLocation().state as SignInState | null) ?? {};
}
