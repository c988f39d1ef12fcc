import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { SignInSteps } from '@/components/sign-in/SignInSteps';

export default function SignInScreen(): ReactElement {
  return (
    <Screen>
      <SignInSteps line="Say what's on your mind. Get tasks, events, notes and lists." />
    </Screen>
  );
}
