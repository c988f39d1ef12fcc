import type { ReactElement } from 'react';
import { CaptureView } from '@/components/capture/CaptureView';
import { useAreDraftsLoaded } from '@/hooks/queries/useDraft';
import { useCaptureVisit } from '@/hooks/useCapture';

export default function CaptureScreen(): ReactElement | null {
  const visit = useCaptureVisit();
  return useAreDraftsLoaded() ? <CaptureView key={visit} /> : null;
}
