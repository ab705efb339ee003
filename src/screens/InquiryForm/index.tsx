import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../api/fieldLimits";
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
import { IconTile } from "../../components/ui/IconTile";
import { ListRow } from "../../components/ui/ListRow";
import { useIsOnline } from "../../hooks/device/useIsOnline";
import type { ScreenProps } from "../../types/navigation";
import { useSession } from "../../state/session";
import { useInquiryForm } from "./useInquiryForm";

export function InquiryFormScreen({ route }: ScreenProps<"InquiryForm">) {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const { control, profileChildren, submitForm } = useInquiryForm(route.params.academyId);
  const gradeHints = profileChildren.map(
    ({ name, grade }) => `${name} ${t(`domain.childGrade.${grade}`)}`,
  );

  return (
    <StackScreen
      title={t("inquiries.form.title")}
      footer={
        <>
          {!isOnline && (
            <Banner icon="cloud-offline-outline" message={t("inquiries.form.offline")} />
          )}
          <Button
            label={t(session ? "inquiries.form.send" : "inquiries.form.signInAndSend")}
            disabled={!isOnline}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <Card variant="list">
          <ListRow
            leading={<IconTile icon="chatbubbles" tone="accent" />}
            title={route.params.academyName}
            caption={t("inquiries.form.introduction")}
          />
        </Card>
        <Card gap="lg">
          <FormField control={control} name="name" isRequired>
            {(field) => (
              <TextField
                label={t("inquiries.form.name")}
                placeholder={t("inquiries.form.namePlaceholder")}
                autoComplete="name"
                maxLength={fieldLimits.sendInquiry.name}
                {...field}
              />
            )}
          </FormField>
          <FormField control={control} name="phone" isRequired validate={validatePhone}>
            {(field) => <PhoneField label={t("inquiries.form.phone")} {...field} />}
          </FormField>
          <FormField control={control} name="childGrade" isRequired>
            {(field) => (
              <ChildGradeField
                label={t("inquiries.form.childGrade")}
                hint={gradeHints.length > 0 ? gradeHints.join(" · ") : undefined}
                {...field}
              />
            )}
          </FormField>
          <FormField control={control} name="message" isRequired>
            {(field) => (
              <TextField
                multiline
                label={t("inquiries.form.message")}
                placeholder={t("inquiries.form.messagePlaceholder")}
                maxLength={fieldLimits.sendInquiry.message}
                {...field}
              />
            )}
          </FormField>
        </Card>
        <Footnote icon="lock-closed-outline">{t("inquiries.form.privacy")}</Footnote>
      </ScrollContent>
    </StackScreen>
  );
}
