import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../api/fieldLimits";
import { PostingTerms } from "../../components/community/PostingTerms";
import { describeAnswerers } from "../../components/community/postText";
import { PostTextField } from "../../components/community/PostTextField";
import { FormField } from "../../components/forms/FormField";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { useCreateQuestion } from "../../hooks/api/usePosts";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import type { ScreenProps } from "../../types/navigation";
import { showSuccessToast } from "../../state/toast";

export function QuestionFormScreen({ navigation, route }: ScreenProps<"QuestionForm">) {
  const { t } = useTranslation();
  const { academy } = route.params;
  const requireSignIn = useRequireSignIn();
  const creation = useCreateQuestion();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { text: "" } });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  async function submitQuestion({ text }: { text: string }) {
    if (!(await requireSignIn())) return;
    await creation.mutateAsync({ academyId: academy.id, text });
    allowLeaving();
    showSuccessToast(t("community.questionForm.done"));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <StackScreen
      title={t("community.questions.ask")}
      footer={
        <Button label={t("community.questionForm.submit")} onPress={handleSubmit(submitQuestion)} />
      }
    >
      <ScrollContent>
        <Banner
          icon="chatbubbles"
          tone="primary"
          message={academy.name}
          caption={describeAnswerers(academy)}
        />
        <FormField control={control} name="text" isRequired>
          {(field) => (
            <PostTextField
              label={t("community.questionForm.text")}
              placeholder={t("community.questionForm.placeholder")}
              maxLength={fieldLimits.createQuestion.text}
              {...field}
            />
          )}
        </FormField>
        <PostingTerms />
      </ScrollContent>
    </StackScreen>
  );
}
