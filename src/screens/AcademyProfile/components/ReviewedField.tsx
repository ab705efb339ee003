import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Column, Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { TextButton } from "../../../components/ui/TextButton";
import { useListingChangeRequests } from "../../../hooks/api/useListingChanges";
import { useSheet } from "../../../hooks/useSheet";
import { ChangeRequestBanner } from "./ChangeRequestBanner";
import { ChangeRequestSheet } from "./ChangeRequestSheet";

/** A published value that changes only with the operator's approval, and its latest request. */
export function ReviewedField({
  field,
  value,
}: Pick<Schemas["ListingChangeRequest"], "field" | "value">) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const request = useListingChangeRequests().data?.items.find((item) => item.field === field);

  return (
    <Column gap="sm">
      <Row gap="md">
        <Column fill>
          <Text variant="caption" color="textMuted">
            {t(`listingChanges.${field}.label`)}
          </Text>
          <Text weight="semiBold">{value}</Text>
        </Column>
        <TextButton
          label={t("listingChanges.change")}
          aria-label={t(`listingChanges.${field}.change`)}
          onPress={sheet.open}
        />
      </Row>
      {request && <ChangeRequestBanner request={request} />}
      <ChangeRequestSheet field={field} currentValue={value} {...sheet.props} />
    </Column>
  );
}
