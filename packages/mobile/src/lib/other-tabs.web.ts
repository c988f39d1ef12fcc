import type { TabNews } from './other-tabs';

// Unlike Web Locks, this also exists on plain http. It only prompts a tab to read storage again.
const channel = new BroadcastChannel('voice-organizer');

export const tellOtherTabs = (news: TabNews): void => channel.postMessage(news);

export function hearOtherTabs(news: TabNews, onNews: () => unknown): void {
  channel.addEventListener('message', ({ data }) => data === news && onNews());
}
