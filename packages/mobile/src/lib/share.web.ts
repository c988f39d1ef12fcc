import { copyText } from './clipboard';
import type { ShareResult } from './share';

/** Copies where the browser has no share sheet, as on plain http, or will not open it. */
export async function shareText(text: string): Promise<ShareResult> {
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (failure) {
    if (failure instanceof DOMException && failure.name === 'AbortError') return 'dismissed';
    await copyText(text);
    return 'copied';
  }
}
