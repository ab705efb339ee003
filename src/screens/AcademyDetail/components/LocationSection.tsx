import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Card } from "../../../components/ui/Card";
import { Row } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { Section } from "../../../components/ui/Section";
import { Text } from "../../../components/ui/Text";
import { formatRegion } from "../../../utils/directory/regions";
import { LocationPreview } from "./LocationPreview";

export function LocationSection({ academy }: { academy: Schemas["Academy"] }) {
  const { t } = useTranslation();
  return (
    <Section title={t("academyDetail.sections.location")}>
      <Card gap="md">
        <LocationPreview academy={academy} />
        <Row gap="md">
          <IconTile icon="location" tone="accent" size={40} />
          <Text selectable variant="secondary">
            {academy.address || formatRegion(academy)}
          </Text>
        </Row>
      </Card>
    </Section>
  );
}
