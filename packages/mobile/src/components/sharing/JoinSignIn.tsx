import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { SignInSteps } from '@/components/sign-in/SignInSteps';
import { useKeepInvite } from '@/hooks/sharing/useInvite';
import { OpenInApp } from './OpenInApp';

/** Signs in at the invite's own address, so that a reload keeps it. */
export function JoinSignIn({ token }: { token: string }): ReactElement {
  useKeepInvite(token);
  return (
    <Screen footer={<OpenInApp token={token} />}>
      <SignInSteps line="You're invited to a shared list. Enter your email to see it." />
    </Screen>
  );
}
