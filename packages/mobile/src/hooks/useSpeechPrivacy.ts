import { useEffect, useState } from 'react';
import { storage } from '@/lib/storage';
import { downloadModel, planRecognition } from '@/lib/transcriber/recognizer';
import type { RecognizerPlan } from '@/lib/transcriber/recognizer-types';
import { say } from '@/stores/notice.store';
import { useProfile } from './queries/useProfile';

export const AUDIO_MAY_LEAVE =
  "This device's speech service may send your audio to its maker to turn it into text. Our server never gets it.";

/** True from the first time that this account listens with a recogniser that may use the network, until it leaves the screen. */
export function useIsAudioLeavingNews(plan: RecognizerPlan | null): boolean {
  const key = `${useProfile().id}/told-audio-may-leave`;
  const [isNews, setIsNews] = useState(false);
  const mayLeave = plan?.mayLeaveDevice ?? false;
  useEffect(() => {
    const tellOnce = async (): Promise<void> => {
      if ((await storage.get(key)) !== null) return;
      setIsNews(true);
      await storage.set([[key, 'yes']]);
    };
    if (mayLeave) tellOnce().catch(() => setIsNews(true));
  }, [mayLeave, key]);
  return isNews;
}

export async function downloadSpeechModel(lang: string): Promise<void> {
  say('Downloading the speech model');
  try {
    if (await downloadModel(lang)) say('From now on, speech stays on this device');
  } catch {
    say("The speech model couldn't be downloaded. Try again with a network.");
  }
}

/** Undefined while it is being found out, and null on a device with no recogniser. */
export function useRecognizerPlan(): { plan: RecognizerPlan | null | undefined; refresh: () => void } {
  const [plan, setPlan] = useState<RecognizerPlan | null>();
  const [asked, setAsked] = useState(0);
  useEffect(() => void planRecognition().then(setPlan, () => setPlan(null)), [asked]);
  return { plan, refresh: () => setAsked(asked + 1) };
}
