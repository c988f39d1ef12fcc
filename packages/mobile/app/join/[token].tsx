import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { JoinInvite } from '@/components/sharing/JoinInvite';
import { JoinSignIn } from '@/components/sharing/JoinSignIn';
import { useIsSignedIn } from '@/hooks/queries/useIsSignedIn';

export default function JoinScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return useIsSignedIn() ? <JoinInvite token={token} /> : <JoinSignIn token={token} />;
}
