import { hideBanner, useBanners, type Banner } from '@/stores/banner.store';

export function useBanner(): { banner: Banner | undefined; dismiss: () => void } {
  const banner = useBanners(({ banners }) => banners.find(({ isUrgent }) => isUrgent) ?? banners.at(-1));
  return {
    banner,
    dismiss() {
      if (!banner) return;
      hideBanner(banner.id);
      banner.onDismiss?.();
    },
  };
}
