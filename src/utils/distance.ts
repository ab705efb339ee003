import { t } from "i18next";

/** Returns "350m", "1.2km" or "12km", after "약" when `isApproximate` is set. */
export function formatDistance(distanceM: number, isApproximate = false): string {
  const distanceKm = Number((distanceM / 1000).toFixed(distanceM < 10_000 ? 1 : 0));
  const distance = distanceM < 1000 ? `${Math.round(distanceM)}m` : `${distanceKm}km`;
  return isApproximate ? t("search.card.approximateDistance", { distance }) : distance;
}
