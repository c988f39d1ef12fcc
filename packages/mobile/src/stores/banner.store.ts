import { create } from 'zustand';
import { announce } from '@/lib/announce';

export interface BannerAction {
  label: string;
  run: () => unknown;
}

/** Something that lasts until it is put right or dismissed. For what just happened, use `say`. */
export interface Banner {
  id: string;
  message: string;
  action?: BannerAction;
  /** The other answer, when the banner asks a question. */
  otherAction?: BannerAction;
  /** Goes before the others, as when words could be lost. */
  isUrgent?: boolean;
  /** Runs when the user closes the banner, besides hiding it. */
  onDismiss?: () => unknown;
}

/** Oldest first. Only the urgent one, or else the newest, is shown; the others wait their turn. */
export const useBanners = create<{ banners: Banner[] }>(() => ({ banners: [] }));

/** A banner that is already up keeps its turn and takes the new words. */
export function showBanner(banner: Banner): void {
  const { banners } = useBanners.getState();
  const isNew = !banners.some(({ id }) => id === banner.id);
  useBanners.setState({
    banners: isNew ? [...banners, banner] : banners.map((each) => (each.id === banner.id ? banner : each)),
  });
  if (isNew) announce(banner.message);
}

export function hideBanner(id: string): void {
  const { banners } = useBanners.getState();
  if (banners.some((each) => each.id === id))
    useBanners.setState({ banners: banners.filter((each) => each.id !== id) });
}

export function clearBanners(): void {
  useBanners.setState({ banners: [] });
}
