import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Avatar } from "../../../components/ui/Avatar";
import { Card } from "../../../components/ui/Card";
import { ExpandableList } from "../../../components/ui/ExpandableList";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import type { RosterEntryValues } from "../../../types/roster";
import { formatFee } from "../../../utils/roster/invoices";
import type { PasteProblem } from "../../../utils/roster/paste";
import { describeClasses, formatPaymentDay } from "../../../utils/roster/text";

const PROBLEM_PAGE_SIZE = 20;
const STUDENT_PAGE_SIZE = 50;
const MAX_QUOTE_LENGTH = 16;

function quoteLine(text: string): string {
  return text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH)}…` : text;
}

export function ProblemSection({ problems }: { problems: PasteProblem[] }) {
  const { t } = useTranslation();
  const count = new Set(problems.map(({ line }) => line)).size;

  function renderProblem(problem: PasteProblem, index: number) {
    const { lineNumber, text } = problem.line;
    return (
      <ListRow
        key={index}
        leading={
          problem.isSkipped ? (
            <IconTile icon="remove-circle" tone="neutral" size={36} />
          ) : (
            <IconTile icon="alert-circle" tone="warning" size={36} />
          )
        }
        title={t("roster.paste.line", { lineNumber, text: quoteLine(text) })}
        caption={
          problem.isSkipped
            ? t(`roster.paste.problem.${problem.kind}`)
            : t(`roster.paste.problem.${problem.kind}`, { text: problem.text })
        }
      />
    );
  }

  return (
    <Section title={t("roster.paste.problems", { count })}>
      <Card variant="list">
        <ExpandableList items={problems} pageSize={PROBLEM_PAGE_SIZE} renderItem={renderProblem} />
      </Card>
    </Section>
  );
}

interface StudentSectionProps {
  students: RosterEntryValues[];
  classes: Schemas["RosterClass"][];
}

export function StudentSection({ students, classes }: StudentSectionProps) {
  const { t } = useTranslation();

  function renderStudent(student: RosterEntryValues, index: number) {
    const details = [
      student.status !== "active" && t(`roster.status.${student.status}`),
      student.grade && t(`domain.childGrade.${student.grade}`),
      student.classIds.length > 0 && describeClasses(student, classes),
      formatPaymentDay(student.paymentDay),
      formatFee(student.amountKRW),
    ];
    return (
      <ListRow
        key={index}
        leading={<Avatar name={student.name} size={36} />}
        title={student.name}
        caption={details.filter(Boolean).join(" · ")}
      />
    );
  }

  return (
    <Section title={t("roster.paste.ready", { count: students.length })}>
      <Card variant="list">
        <ExpandableList items={students} pageSize={STUDENT_PAGE_SIZE} renderItem={renderStudent} />
      </Card>
    </Section>
  );
}
