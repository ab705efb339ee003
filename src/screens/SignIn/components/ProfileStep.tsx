import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../../api/fieldLimits";
import { LegalLink } from "../../../components/account/LegalLink";
import { StepHeading } from "../../../components/account/StepHeading";
import { CheckboxField } from "../../../components/forms/CheckboxField";
import { FormField } from "../../../components/forms/FormField";
import { TextField } from "../../../components/forms/TextField";
import { Card } from "../../../components/ui/Card";
import { CheckMark } from "../../../components/ui/CheckMark";
import { Footnote } from "../../../components/ui/Footnote";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { ROLE_TILES, ROLES } from "../../../constants/account";
import type { SignInFlow } from "../useSignInFlow";

const AGREEMENTS = [
  { name: "isOldEnough", documentId: null },
  { name: "acceptsTerms", documentId: "terms" },
  { name: "acceptsPrivacyPolicy", documentId: "privacy" },
] as const;

export function ProfileStep({ flow: { control } }: { flow: SignInFlow }) {
  const { t } = useTranslation();
  return (
    <>
      <StepHeading title={t("signIn.profile.title")} message={t("signIn.profile.message")} />
      <FormField control={control} name="role">
        {({ value, onChange }) => (
          <Card variant="list" role="radiogroup" aria-label={t("account.role")}>
            {ROLES.map((role) => (
              <ListRow
                key={role}
                role="radio"
                aria-checked={role === value}
                leading={<IconTile {...ROLE_TILES[role]} />}
                title={t(`domain.role.${role}`)}
                caption={t(`account.roleCaption.${role}`)}
                trailing={<CheckMark isChecked={role === value} />}
                hasChevron={false}
                onPress={() => onChange(role)}
              />
            ))}
          </Card>
        )}
      </FormField>
      <Card>
        <FormField control={control} name="displayName" isRequired>
          {(field) => (
            <TextField
              label={t("account.name")}
              hint={t("account.nameHint")}
              maxLength={fieldLimits.verifySignInCode["profile.displayName"]}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <Card variant="list">
        {AGREEMENTS.map(({ name, documentId }) => (
          <FormField
            key={name}
            control={control}
            name={name}
            validate={(isChecked) =>
              isChecked ? undefined : t("signIn.profile.agreementRequired")
            }
          >
            {(field) => (
              <CheckboxField
                label={t(`signIn.profile.${name}`)}
                action={documentId && <LegalLink documentId={documentId} />}
                {...field}
              />
            )}
          </FormField>
        ))}
      </Card>
      <Footnote>{t("signIn.profile.underageHelp")}</Footnote>
    </>
  );
}
