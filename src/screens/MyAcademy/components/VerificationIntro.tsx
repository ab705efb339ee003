import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { AcceptMemberInviteRow } from "../../../components/members/AcceptMemberInviteRow";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { Column } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Mascot } from "../../../components/ui/Mascot";
import { Section } from "../../../components/ui/Section";
import { Text } from "../../../components/ui/Text";

const BENEFITS = [
  { name: "listing", icon: "shield-checkmark", tone: "primary" },
  { name: "inquiries", icon: "chatbubbles", tone: "accent" },
  { name: "students", icon: "people", tone: "success" },
] as const;

export function VerificationIntro() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Card variant="hero" gap="lg">
        <Column gap="xs" align="center">
          <Mascot size={104} />
          <Text role="heading" variant="title" align="center">
            {t("verification.intro.title")}
          </Text>
          <Text variant="secondary" color="textMuted" align="center">
            {t("verification.intro.message")}
          </Text>
        </Column>
        <Button
          label={t("verification.intro.start")}
          onPress={() => navigation.navigate("Verification")}
        />
      </Card>
      <Card variant="list">
        <AcceptMemberInviteRow />
      </Card>
      <Section title={t("verification.intro.benefits")}>
        <Card variant="list">
          {BENEFITS.map(({ name, ...tile }) => (
            <ListRow
              key={name}
              leading={<IconTile {...tile} />}
              title={t(`verification.intro.${name}.title`)}
              caption={t(`verification.intro.${name}.caption`)}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
