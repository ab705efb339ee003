import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../api/fieldLimits";
import type { RequestBody } from "../../api/types";
import { ChildGradeField } from "../../components/forms/ChildGradeField";
import { FormField } from "../../components/forms/FormField";
import { PhoneField } from "../../components/forms/PhoneField";
import { TextField } from "../../components/forms/TextField";
import { validatePhone } from "../../components/forms/validators";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Footnote } from "../../components/ui/Footnote";
import { useAddPhoneInquiry } from "../../hooks/api/useInquiries";
import { useIsOnline } from "../../hooks/device/useIsOnline";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { showSuccessToast } from "../../state/toast";

type PhoneInquiry = RequestBody<"addPhoneInquiry">;

export function PhoneInquiryFormScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { mutateAsync: addInquiry } = useAddPhoneInquiry();
  const { control, formState, handleSubmit } = useForm<PhoneInquiry>({
    defaultValues: { name: "", phone: "", childGrade: null, message: "" },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  async function saveInquiry(inquiry: PhoneInquiry) {
    await addInquiry(inquiry);
    showSuccessToast(t("inquiries.byPhone.added"));
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <StackScreen
      title={t("inquiries.byPhone.add")}
      footer={
        <>
          {!isOnline && (
            <Banner icon="cloud-offline-outline" message={t("inquiries.byPhone.offline")} />
          )}
          <Button
            label={t("common.save")}
            disabled={!isOnline}
            onPress={handleSubmit(saveInquiry)}
          />
        </>
      }
    >
      <ScrollContent>
        <Card gap="lg">
          <FormField control={control} name="name" isRequired>
            {(field) => (
              <TextField
                label={t("inquiries.byPhone.name")}
                placeholder={t("inquiries.form.namePlaceholder")}
                maxLength={fieldLimits.addPhoneInquiry.name}
                {...field}
              />
            )}
          </FormField>
          <FormField control={control} name="phone" isRequired validate={validatePhone}>
            {(field) => (
              <PhoneField label={t("inquiries.byPhone.phone")} autoComplete="off" {...field} />
            )}
          </FormField>
          <FormField control={control} name="childGrade">
            {(field) => <ChildGradeField label={t("inquiries.byPhone.childGrade")} {...field} />}
          </FormField>
          <FormField control={control} name="message">
            {(field) => (
              <TextField
                multiline
                label={t("inquiries.byPhone.message")}
                placeholder={t("inquiries.byPhone.messagePlaceholder")}
                maxLength={fieldLimits.addPhoneInquiry.message}
                {...field}
              />
            )}
          </FormField>
        </Card>
        <Footnote icon="lock-closed-outline">{t("inquiries.byPhone.privacy")}</Footnote>
      </ScrollContent>
    </StackScreen>
  );
}
