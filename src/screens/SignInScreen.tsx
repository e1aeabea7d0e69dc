import type { ReactElement } from 'react';
import { CodeStep } from '../components/signIn/CodeStep';
import { EmailStep } from '../components/signIn/EmailStep';
import { useSignIn } from '../hooks/signIn/useSignIn';

export function SignInScreen(): ReactElement {
  const form = useSignIn();
  return form.step === 'email' ? <EmailStep form={form} /> : <CodeStep form={form} />;
}
