import { useTranslation } from "react-i18next";
import { Row } from "../ui/Flex";
import type { IconName } from "../../types/icons";
import { Icon } from "../ui/Icon";

export const RATINGS = [1, 2, 3, 4, 5] as const;

function getStarIcon(filledFraction: number): IconName {
  if (filledFraction >= 0.75) return "star";
  return filledFraction >= 0.25 ? "star-half" : "star-outline";
}

export function Stars({ rating, size = 14 }: { rating: number; size?: number }) {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t("community.reviews.ratingLabel", { rating })}>
      {RATINGS.map((value, index) => (
        <Icon key={value} name={getStarIcon(rating - index)} size={size} color="accent" />
      ))}
    </Row>
  );
}
