import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useDraftExits } from '@/hooks/mutations/useDraftActions';

export function DiscardButton({ draftId }: { draftId: string }): ReactElement {
  return (
    <IconButton
      icon="trash-outline"
      label="Discard"
      color="thirdText"
      onPress={useDraftExits(draftId).discard}
    />
  );
}
