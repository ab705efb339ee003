import { useTranslation } from "react-i18next";
import { PendingTag } from "../../../components/edits/PendingTag";
import { ChildAvatar } from "../../../components/family/ChildAvatar";
import { ChildFormSheet } from "../../../components/family/ChildFormSheet";
import { MonthTotalHeadline } from "../../../components/family/MonthTotalHeadline";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { IconButton } from "../../../components/ui/IconButton";
import { Text } from "../../../components/ui/Text";
import { useCurrentMonth } from "../../../hooks/time/useCurrentMonth";
import { useSheet } from "../../../hooks/useSheet";
import type { Child } from "../../../types/household";

export function ChildSummaryCard({ child }: { child: Child }) {
  const { t } = useTranslation();
  const month = useCurrentMonth();
  const editSheet = useSheet();

  return (
    <Card variant="hero" gap="xl">
      <Row gap="md">
        <ChildAvatar child={child} size={52} />
        <Column fill>
          <Text variant="title">{child.name}</Text>
          <Row wrap gap="xs">
            <Text variant="secondary" color="textMuted">
              {t(`domain.childGrade.${child.grade}`)}
            </Text>
            {child.hasPendingEdit && <PendingTag />}
          </Row>
        </Column>
        <IconButton
          icon="create-outline"
          color="primaryText"
          label={t("family.child.edit")}
          onPress={editSheet.open}
        />
      </Row>
      {child.enrollments.length > 0 && (
        <MonthTotalHeadline enrollments={child.enrollments} month={month} />
      )}
      <ChildFormSheet child={child} {...editSheet.props} />
    </Card>
  );
}
