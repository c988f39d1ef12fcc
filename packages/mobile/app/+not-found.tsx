import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Blank } from '@/components/common/Blank';
import { Screen } from '@/components/common/Screen';
import { Button } from '@/components/ui/Button';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen footer={<Button label="Go to the Inbox" onPress={() => router.replace('/')} />}>
      <Blank title="Nothing here" hint="This link doesn't lead anywhere in the app." />
    </Screen>
  );
}
