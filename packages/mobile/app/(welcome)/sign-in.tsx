import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { CodeStep } from '@/components/sign-in/CodeStep';
import { EmailStep } from '@/components/sign-in/EmailStep';
import { useSignIn } from '@/hooks/mutations/useSignIn';

export default function SignInScreen(): ReactElement {
  const { email, isCodeSent, sendCode, verify, changeEmail } = useSignIn();
  return (
    <Screen>
      {isCodeSent ? (
        <CodeStep
          email={email}
          onVerify={verify}
          onResend={() => sendCode(email)}
          onChangeEmail={changeEmail}
        />
      ) : (
        <EmailStep email={email} onSend={sendCode} />
      )}
    </Screen>
  );
}
