import type { ReactElement } from 'react';
import { useSignIn } from '@/hooks/mutations/useSignIn';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** `line` says what signing in is for. */
export function SignInSteps({ line }: { line: string }): ReactElement {
  const { email, sent, sendCode, verify, changeEmail } = useSignIn();
  if (!sent) return <EmailStep line={line} email={email} onSend={sendCode} />;
  return (
    <CodeStep
      email={email}
      sentTo={sent.sentTo}
      onVerify={(code) => verify(sent.requestId, code)}
      onResend={() => sendCode(email)}
      onChangeEmail={changeEmail}
    />
  );
}
