import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmailField } from "../../../components/account/EmailField";
import { StepHeading } from "../../../components/account/StepHeading";
import { FormField } from "../../../components/forms/FormField";
import { SafetyTools } from "../../../components/safety/SafetyTools";
import { Banner } from "../../../components/ui/Banner";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { useSessionStore } from "../../../state/session";
import { isValidEmail } from "../../../utils/account/signIn";
import type { SignInFlow } from "../useSignInFlow";

export function EmailStep({ flow }: { flow: SignInFlow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, hasExpired } = useSessionStore();

  return (
    <>
      {hasExpired && (
        <Banner
          icon="time-outline"
          message={t("signIn.sessionExpired")}
          caption={t("signIn.editsKept")}
        />
      )}
      {/* This screen covers the student's home, and with it the alarm. */}
      {hasExpired && session?.role === "student" && <SafetyTools />}
      <StepHeading title={t("signIn.email.title")} message={t("signIn.email.message")} />
      <Card>
        <FormField
          control={flow.control}
          name="email"
          isRequired
          validate={(email) => (isValidEmail(email) ? undefined : t("signIn.email.invalid"))}
        >
          {(field) => (
            <EmailField
              label={t("signIn.email.label")}
              hint={t("signIn.email.hint")}
              onSubmitEditing={flow.submitStep}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <Card variant="list">
        <ListRow
          leading={<IconTile icon="qr-code" tone="success" />}
          title={t("signIn.email.pairTitle")}
          caption={t("signIn.email.pairCaption")}
          onPress={() => navigation.navigate("PairStudent")}
        />
      </Card>
    </>
  );
}
