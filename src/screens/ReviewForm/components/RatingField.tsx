import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RATINGS } from "../../../components/community/Stars";
import type { FieldProps } from "../../../components/forms/Field";
import { Column, Row } from "../../../components/ui/Flex";
import { Icon } from "../../../components/ui/Icon";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";

export function RatingField({ label, value, error, onChange }: FieldProps<number | null>) {
  const { t } = useTranslation();
  const selectedRating = RATINGS.find((rating) => rating === value);

  return (
    <Column gap="sm" align="center">
      <Text variant="title" align="center">
        {label}
      </Text>
      <Row role="radiogroup" aria-label={label} gap="xs">
        {RATINGS.map((rating) => {
          const isFilled = value !== null && rating <= value;
          return (
            <Touchable
              key={rating}
              role="radio"
              aria-checked={rating === value}
              aria-label={t("community.reviews.ratingLabel", { rating })}
              style={styles.star}
              onPress={() => onChange(rating)}
            >
              <Icon
                name={isFilled ? "star" : "star-outline"}
                color={isFilled ? "accent" : "textMuted"}
                size={36}
              />
            </Touchable>
          );
        })}
      </Row>
      <Text
        aria-live="polite"
        variant="secondary"
        weight="semiBold"
        color={error ? "dangerText" : "textMuted"}
      >
        {selectedRating
          ? t(`community.reviewForm.ratings.rating${selectedRating}`)
          : t("community.reviewForm.ratings.none")}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ star: { alignItems: "center" } });
