import type { SignOutReason } from '../auth/authStore';
import { CodeStep } from '../auth/components/CodeStep';
import { EmailStep } from '../auth/components/EmailStep';
import { useSignIn } from '../auth/hooks/useSignIn';

interface SignInScreenProps {
  signOutReason: SignOutReason | null;
  onSignIn: (token: string) => Promise<void>;
}

export function SignInScreen({ signOutReason, onSignIn }: SignInScreenProps) {
  const flow = useSignIn(onSignIn);
  if (flow.sentCodeCount > 0) return <CodeStep flow={flow} />;
  return <EmailStep flow={flow} signOutReason={signOutReason} />;
}
