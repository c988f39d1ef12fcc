import type { ReactElement } from 'react';
import { useSignIn } from '@/hooks/mutations/useSignIn';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** `line` says what signing in is for. */
export function SignInSteps({ line }: { line: string }): ReactElement {
  const { email, isCodeSent, sendCode, verify, changeEmail } = useSignIn();
  if (!isCodeSent) return <EmailStep line={line} email={email} onSend={sendCode} />;
  return (
    <CodeStep email={email} onVerify={verify} onResend={() => sendCode(email)} onChangeEmail={changeEmail} />
  );
}
