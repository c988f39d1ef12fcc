export type TabNews = 'queue' | 'session' | 'drafts';

// A phone runs one copy of the app, so there is nobody to tell.
export const tellOtherTabs: (news: TabNews) => void = () => undefined;
export const hearOtherTabs: (news: TabNews, onNews: () => unknown) => void = () => undefined;
