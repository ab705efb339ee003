import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../api/fieldLimits";
import { PostingTerms } from "../../components/community/PostingTerms";
import { PostTextField } from "../../components/community/PostTextField";
import { FormField } from "../../components/forms/FormField";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Footnote } from "../../components/ui/Footnote";
import { Text } from "../../components/ui/Text";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import type { ScreenProps } from "../../types/navigation";
import { showSuccessToast } from "../../state/toast";
import { RatingField } from "./components/RatingField";
import { useSaveReview } from "./useSaveReview";

interface ReviewValues {
  rating: number | null;
  text: string;
}

export function ReviewFormScreen({ navigation, route }: ScreenProps<"ReviewForm">) {
  const { t } = useTranslation();
  const { academy, review } = route.params;
  const saveReview = useSaveReview(academy.id, review !== undefined);
  const { control, handleSubmit, formState } = useForm<ReviewValues>({
    defaultValues: { rating: review?.rating ?? null, text: review?.text ?? "" },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  async function submitReview({ rating, text }: ReviewValues) {
    if (rating === null || !(await saveReview({ rating, text }))) return;
    allowLeaving();
    showSuccessToast(t("community.reviewForm.done"));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <StackScreen
      title={t(review ? "community.reviews.edit" : "community.reviews.write")}
      footer={
        <Button
          label={t(review ? "common.save" : "community.reviewForm.submit")}
          onPress={handleSubmit(submitReview)}
        />
      }
    >
      <ScrollContent>
        <Card variant="hero" gap="xs">
          <Text variant="secondary" weight="semiBold" color="primaryText" align="center">
            {academy.name}
          </Text>
          <FormField control={control} name="rating" isRequired>
            {(field) => <RatingField label={t("community.reviewForm.rating")} {...field} />}
          </FormField>
        </Card>
        <FormField control={control} name="text" isRequired>
          {(field) => (
            <PostTextField
              label={t("community.reviewForm.text")}
              placeholder={t("community.reviewForm.placeholder")}
              maxLength={fieldLimits.createReview.text}
              {...field}
            />
          )}
        </FormField>
        <Footnote icon="checkmark-circle-outline">{t("community.reviewForm.rosterNote")}</Footnote>
        <PostingTerms />
      </ScrollContent>
    </StackScreen>
  );
}
