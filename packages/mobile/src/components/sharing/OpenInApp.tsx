import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { invitePath } from '@/hooks/sharing/useInvite';
import { openInstalledApp } from '@/lib/installed-app';

export function OpenInApp({ token }: { token: string }): ReactElement | null {
  if (!openInstalledApp) return null;
  return (
    <Button variant="link" label="Open in the app" onPress={() => openInstalledApp?.(invitePath(token))} />
  );
}
