import { useNavigation } from "@react-navigation/native";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getErrorMessage, hasErrorCode } from "../../api/errors";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { ChipSelect } from "../../components/ui/ChipSelect";
import { Footnote } from "../../components/ui/Footnote";
import { Section } from "../../components/ui/Section";
import { useMemberships, useSubmitVerification } from "../../hooks/api/useMemberships";
import { useIsOnline } from "../../hooks/device/useIsOnline";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { switchMode } from "../../sync/modeSync";
import {
  createVerificationRequest,
  createVerificationValues,
  type VerificationValues,
} from "./verificationValues";
import type { ScreenProps } from "../../types/navigation";
import { BusinessFields } from "./components/BusinessFields";
import { ListedAcademyField } from "./components/ListedAcademyField";
import { NewListingFields } from "./components/NewListingFields";

export function VerificationScreen({ route }: ScreenProps<"Verification">) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const submitVerification = useSubmitVerification();
  const form = useForm<VerificationValues>({
    defaultValues: {
      ...createVerificationValues(useMemberships().data?.verification),
      ...(route.params && { isUnlisted: false, academy: route.params.academy }),
    },
  });
  const isUnlisted = useWatch({ control: form.control, name: "isUnlisted" });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function showResult() {
    switchMode("director");
    navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
  }

  async function sendVerification(values: VerificationValues) {
    try {
      await submitVerification.mutateAsync(createVerificationRequest(values));
      allowLeaving();
      if (navigation.isFocused()) showResult();
    } catch (error) {
      if (hasErrorCode(error, "invalidRoadAddress")) {
        const message = getErrorMessage(error);
        form.setError("roadAddress", { message }, { shouldFocus: true });
      } else if (!hasErrorCode(error, "rateLimited")) {
        throw error;
      }
    }
  }

  const footer = (
    <>
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message={t("verification.form.offline")} />
      )}
      {hasErrorCode(submitVerification.error, "rateLimited") && (
        <Banner icon="time-outline" message={t("verification.form.throttled")} />
      )}
      <Button
        label={t("verification.form.submit")}
        disabled={!isOnline}
        onPress={form.handleSubmit(sendVerification)}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <StackScreen title={t("verification.form.title")} footer={footer}>
        <ScrollContent>
          <Section title={t("verification.form.academySection")}>
            <Card gap="md">
              <ChipSelect
                layout="segments"
                label={t("verification.form.academySection")}
                options={[
                  { value: false, label: t("verification.form.listed") },
                  { value: true, label: t("verification.form.unlisted") },
                ]}
                value={isUnlisted}
                onChange={(value) => form.setValue("isUnlisted", value)}
              />
              {isUnlisted ? <NewListingFields /> : <ListedAcademyField />}
            </Card>
          </Section>
          <Section title={t("verification.form.businessSection")}>
            <BusinessFields />
          </Section>
          <Footnote icon="lock-closed-outline">{t("verification.form.privacyNote")}</Footnote>
        </ScrollContent>
      </StackScreen>
    </FormProvider>
  );
}
