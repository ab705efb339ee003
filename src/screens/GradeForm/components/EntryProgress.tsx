import { useFormState, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import {
  hasInput,
  validateRows,
  validateScore,
  type GradeFormValues,
} from "../../../utils/grades/form";
import { parseScore, summarizeScores } from "../../../utils/grades/scores";

/** The number of filled rows and their average, or the reason why the rows cannot be saved. */
export function EntryProgress({ control }: { control: Control<GradeFormValues> }) {
  const { t } = useTranslation();
  const [rows, max] = useWatch({ control, name: ["rows", "max"] });
  const { isSubmitted } = useFormState({ control });
  const errorMessage = isSubmitted ? validateRows({ rows, max }) : undefined;
  if (errorMessage !== undefined) {
    return (
      <Text role="alert" variant="secondary" color="dangerText">
        {errorMessage}
      </Text>
    );
  }
  if (rows.length === 0) return null;

  const validRows = rows.filter(({ score }) => validateScore(score, { max }) === undefined);
  const summary = summarizeScores(validRows.map(({ score }) => parseScore(score)));
  return (
    <Row gap="sm" justify="space-between">
      <Text variant="secondary" color="textMuted">
        {t("grades.form.progress", {
          filledCount: rows.filter(hasInput).length,
          rowCount: rows.length,
        })}
      </Text>
      {summary && (
        <Text variant="secondary" weight="semiBold">
          {t("grades.form.average", { average: summary.average })}
        </Text>
      )}
    </Row>
  );
}
