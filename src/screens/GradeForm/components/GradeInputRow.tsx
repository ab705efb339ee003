import { memo, useState } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";
import { fieldLimits } from "../../../api/fieldLimits";
import { FormField } from "../../../components/forms/FormField";
import { TextField } from "../../../components/forms/TextField";
import { Avatar } from "../../../components/ui/Avatar";
import { Column, Row } from "../../../components/ui/Flex";
import { IconButton } from "../../../components/ui/IconButton";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { SPACE } from "../../../constants/theme";
import { getScoreError, validateScore, type GradeFormValues } from "../../../utils/grades/form";

interface GradeInputRowProps {
  control: Control<GradeFormValues>;
  name: string;
  /** `name`, with the label that distinguishes the student from a namesake. */
  displayName: string;
  isPreschool: boolean;
  index: number;
  /** The row that the keyboard's return key focuses. Null for the last row that takes a score. */
  nextScoreIndex: number | null;
  setScoreInput: (index: number, input: TextInput | null) => void;
  focusScore: (index: number) => void;
}

/** A row unmounts when it is scrolled far away, so its comment and error come from the form's values. */
export const GradeInputRow = memo(function GradeInputRow({
  control,
  name,
  displayName,
  isPreschool,
  index,
  nextScoreIndex,
  setScoreInput,
  focusScore,
}: GradeInputRowProps) {
  const { t } = useTranslation();
  const [max, comment] = useWatch({ control, name: ["max", `rows.${index}.comment`] });
  const [hadCommentAtMount] = useState(comment !== "");
  const [isCommentAdded, setIsCommentAdded] = useState(false);
  const hasCommentField = isCommentAdded || isPreschool || hadCommentAtMount;
  const hasNextScore = nextScoreIndex !== null;

  return (
    <Column gap="sm" style={styles.row}>
      <Row gap="sm">
        <Avatar name={name} size={36} />
        <Column fill>
          <Text weight="semiBold">{displayName}</Text>
        </Column>
        {!hasCommentField && (
          <IconButton
            icon="chatbubble-ellipses-outline"
            color="textMuted"
            label={t("grades.form.addComment", { name: displayName })}
            onPress={() => setIsCommentAdded(true)}
          />
        )}
        {isPreschool ? (
          <Tag tone="secondary" label={t("domain.childGrade.preschool")} />
        ) : (
          <Column style={styles.scoreField}>
            <FormField control={control} name={`rows.${index}.score`} validate={validateScore}>
              {(field) => (
                <TextField
                  {...field}
                  ref={(input) => {
                    field.ref(input);
                    setScoreInput(index, input);
                  }}
                  error={getScoreError(field.value, max)}
                  isLabelHidden
                  label={t("grades.form.scoreLabel", { name: displayName })}
                  placeholder={t("grades.form.scorePlaceholder")}
                  inputMode="decimal"
                  returnKeyType={hasNextScore ? "next" : "done"}
                  submitBehavior={hasNextScore ? "submit" : "blurAndSubmit"}
                  onSubmitEditing={hasNextScore ? () => focusScore(nextScoreIndex) : undefined}
                  style={styles.scoreText}
                />
              )}
            </FormField>
          </Column>
        )}
      </Row>
      {hasCommentField && (
        <FormField control={control} name={`rows.${index}.comment`}>
          {(field) => (
            <TextField
              {...field}
              isLabelHidden
              multiline
              autoFocus={isCommentAdded}
              label={t("grades.form.commentLabel", { name: displayName })}
              placeholder={t("grades.comment")}
              maxLength={fieldLimits.saveAssessment["grades.comment"]}
              style={styles.commentText}
            />
          )}
        </FormField>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm },
  scoreField: { width: 84 },
  scoreText: { textAlign: "center" },
  commentText: { minHeight: 48 },
});
