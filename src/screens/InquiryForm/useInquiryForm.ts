import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useSendInquiry } from "../../hooks/api/useInquiries";
import { useProfile } from "../../hooks/api/useProfile";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { showErrorToast, showSuccessToast } from "../../state/toast";

interface InquiryValues {
  name: string;
  phone: string;
  childGrade: Schemas["ChildGrade"] | null;
  message: string;
}

export function useInquiryForm(academyId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const { data: profile } = useProfile();
  const { mutateAsync: sendInquiry } = useSendInquiry(academyId);
  const { control, formState, getValues, handleSubmit, resetField } = useForm<InquiryValues>({
    defaultValues: { name: "", phone: "", childGrade: null, message: "" },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  // The profile can arrive after typing has started, so it fills only the empty fields.
  useEffect(() => {
    if (!profile) return;
    const { displayName, phone, children } = profile;
    if (!getValues("name")) resetField("name", { defaultValue: displayName });
    if (!getValues("phone") && phone) resetField("phone", { defaultValue: phone });
    if (!getValues("childGrade") && children[0]) {
      resetField("childGrade", { defaultValue: children[0].grade });
    }
  }, [profile, getValues, resetField]);

  async function submitInquiry({ childGrade, ...values }: InquiryValues) {
    if (childGrade === null) return;
    const session = await requireSignIn();
    if (!session) return;
    if (session.role === "student") {
      showErrorToast(t("inquiries.form.parentsOnly"));
      return;
    }

    await sendInquiry({ ...values, childGrade });
    showSuccessToast(t("inquiries.form.sent"));
    allowLeaving();
    // The user can leave the form while the request is in flight.
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace("SentInquiries"));
  }

  return {
    control,
    profileChildren: profile?.children ?? [],
    submitForm: handleSubmit(submitInquiry),
  };
}
