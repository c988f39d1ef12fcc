import type { ReactElement } from 'react';
import { useCapture } from '@/hooks/useCapture';
import { SpeakingView } from './SpeakingView';
import { TypingView } from './TypingView';

export function CaptureView(): ReactElement {
  const capture = useCapture();
  return capture.view === 'typing' ? <TypingView capture={capture} /> : <SpeakingView capture={capture} />;
}
