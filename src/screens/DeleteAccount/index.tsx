import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SettingsRow } from "../../components/account/SettingsRow";
import { CheckboxField } from "../../components/forms/CheckboxField";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Section } from "../../components/ui/Section";
import { SwitchRow } from "../../components/ui/SwitchRow";
import { useDeleteAccount } from "../../hooks/api/useAccount";
import { useSession } from "../../state/session";
import { OwnedAcademies } from "./components/OwnedAcademies";
import { CONSEQUENCE_ICONS, listConsequences } from "./consequences";
import { useHeldRoles } from "./useHeldRoles";

const OUTCOMES = ["deleted", "kept"] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const roles = useHeldRoles();
  const deletion = useDeleteAccount();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const [shouldDeletePosts, setShouldDeletePosts] = useState(false);
  const posts = shouldDeletePosts ? "delete" : "anonymize";

  return (
    <StackScreen
      title={t("account.deletion.action")}
      footer={
        <>
          <CheckboxField
            label={t("account.deletion.confirmation")}
            value={isConfirmed}
            onChange={setIsConfirmed}
          />
          <Button
            tone="danger"
            label={t("account.deletion.submit")}
            disabled={!isConfirmed}
            onPress={() => deletion.mutateAsync({ posts })}
          />
        </>
      }
    >
      <ScrollContent>
        <Banner icon="warning" tone="danger" message={t("account.deletion.warning")} />
        <OwnedAcademies />
        {session?.role !== "student" && (
          <Card variant="list">
            <SwitchRow
              title={t("account.deletion.posts.title")}
              caption={t(`account.deletion.posts.${posts}`)}
              isOn={shouldDeletePosts}
              onChange={setShouldDeletePosts}
            />
          </Card>
        )}
        {session &&
          OUTCOMES.map((outcome) => (
            <Section key={outcome} title={t(`account.deletion.${outcome}`)}>
              <Card variant="list">
                {listConsequences(roles, outcome).map((name) => (
                  <SettingsRow
                    key={name}
                    icon={CONSEQUENCE_ICONS[name]}
                    tone={outcome === "deleted" ? "danger" : "neutral"}
                    title={t(`account.deletion.${name}.title`)}
                    caption={t(`account.deletion.${name}.body`)}
                  />
                ))}
              </Card>
            </Section>
          ))}
      </ScrollContent>
    </StackScreen>
  );
}
