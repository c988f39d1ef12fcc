import type { Item } from '@organizer/shared';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { GrowingInput } from '@/components/ui/GrowingInput';
import { useItemText } from '@/hooks/mutations/useItemText';
import { submitOnEnter } from '@/lib/enter-key';

export function ItemTitle({ item }: { item: Item }): ReactElement {
  const { input, error } = useItemText(item, 'title');
  return (
    <>
      <GrowingInput
        label="Title"
        variant="bar"
        strong
        returnKeyType="done"
        {...submitOnEnter(() => Keyboard.dismiss(), input.value)}
        {...input}
      />
      <ErrorLine message={error} />
    </>
  );
}

export function ItemBody({ item }: { item: Item }): ReactElement {
  const { input, error } = useItemText(item, 'body');
  return (
    <>
      <GrowingInput label="Details" placeholder="Add details" {...input} />
      <ErrorLine message={error} />
    </>
  );
}
