import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { reportCrash } from '@/lib/crash';
import { Blank } from './Blank';
import { Screen } from './Screen';

/** Stands in for a screen that threw. */
export function Crashed({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);
  const goToInbox = (): Promise<void> => {
    router.dismissTo('/');
    return retry();
  };
  return (
    <Screen footer={<Button label="Go to the Inbox" onPress={goToInbox} />}>
      <Blank title="That didn't work" hint="Something went wrong on this screen. What you saved is safe.">
        <Button variant="link" label="Try again" onPress={retry} />
      </Blank>
    </Screen>
  );
}
