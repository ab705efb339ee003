import { useTranslation } from "react-i18next";
import { PendingTag } from "../../../components/edits/PendingTag";
import { AmountListRow } from "../../../components/money/AmountListRow";
import { AmountRow } from "../../../components/money/AmountRow";
import { MoneyFigure } from "../../../components/money/MoneyFigure";
import { Card } from "../../../components/ui/Card";
import { EmptyState } from "../../../components/ui/EmptyState";
import { Row } from "../../../components/ui/Flex";
import { Footnote } from "../../../components/ui/Footnote";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { Text } from "../../../components/ui/Text";
import { SUBJECT_TILES } from "../../../constants/domain";
import type { Household } from "../../../types/household";
import { formatDate } from "../../../utils/dates";
import { getAllEnrollments } from "../../../utils/family/householdTotals";
import { listAcademyTotals, listYearMonths, sumMonths } from "../../../utils/family/yearTotals";
import { MonthTotals } from "./MonthTotals";

interface YearTotalsProps {
  household: Household;
  year: number;
  currentMonth: string;
}

export function YearTotals({ household, year, currentMonth }: YearTotalsProps) {
  const { t } = useTranslation();
  const months = listYearMonths(year, currentMonth);
  const enrollments = getAllEnrollments(household);
  const children = household.children
    .map((child) => ({
      ...child,
      academies: listAcademyTotals(child.enrollments, year, currentMonth),
    }))
    .filter(({ academies }) => academies.length > 0);
  if (children.length === 0) return <EmptyState title={t("planner.year.emptyTitle")} />;

  const certificates = children.flatMap((child) =>
    child.academies
      .filter(({ needsCertificate }) => needsCertificate)
      .map((academy) => ({ child, academy })),
  );
  return (
    <>
      <Card variant="hero" gap="xs">
        <Row gap="xs" justify="space-between">
          <Text role="heading" variant="heading">
            {t("planner.year.total", { year })}
          </Text>
          {household.hasPendingEdit && <PendingTag />}
        </Row>
        <MoneyFigure amountKRW={sumMonths(enrollments, months)} />
        {children.map((child) => (
          <AmountRow
            key={child.id}
            isAmountBold
            label={child.name}
            amountKRW={sumMonths(child.enrollments, months)}
          />
        ))}
        {months.includes(currentMonth) && (
          <Footnote>
            {t("planner.year.untilMonth", { month: formatDate(currentMonth, "month") })}
          </Footnote>
        )}
      </Card>
      {children.map(({ id, name, academies }) => (
        <Section key={id} title={name}>
          <Card variant="list">
            {academies.map(({ key, label, subject, totalKRW }) => (
              <AmountListRow
                key={key}
                leading={<IconTile {...SUBJECT_TILES[subject]} />}
                title={label}
                amountKRW={totalKRW}
              />
            ))}
          </Card>
        </Section>
      ))}
      <Section title={t("planner.year.certificates")}>
        <Card variant="list">
          {certificates.map(({ child, academy }) => (
            <ListRow
              key={child.id + academy.key}
              leading={<IconTile icon="receipt" tone="success" />}
              title={academy.label}
              caption={child.name}
            />
          ))}
          {certificates.length === 0 && (
            <ListRow title={t("planner.year.noCertificates")} titleColor="textMuted" />
          )}
        </Card>
        <Footnote>{t("planner.year.taxBasis")}</Footnote>
      </Section>
      <MonthTotals enrollments={enrollments} months={months} />
    </>
  );
}
