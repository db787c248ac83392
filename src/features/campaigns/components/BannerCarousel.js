export function BannerCarousel() {
  return null;
}
