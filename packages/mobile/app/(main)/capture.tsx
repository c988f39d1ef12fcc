import type { ReactElement } from 'react';
import { CaptureView } from '@/components/capture/CaptureView';
import { useAreDraftsLoaded } from '@/hooks/queries/useDraft';

export default function CaptureScreen(): ReactElement | null {
  return useAreDraftsLoaded() ? <CaptureView /> : null;
}
