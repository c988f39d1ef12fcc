import type { ReactElement } from 'react';
import { Blank } from '@/components/common/Blank';
import { Mic } from '@/components/common/Mic';
import { Button } from '@/components/ui/Button';
import { openCapture } from '@/lib/navigation';

export function EmptyInbox(): ReactElement {
  return (
    <Blank
      title="Say anything on your mind"
      figure={<Mic label="Start talking" size="hero" onPress={() => openCapture('speak')} />}
    >
      <Button variant="link" label="Type instead" onPress={() => openCapture('type')} />
    </Blank>
  );
}
