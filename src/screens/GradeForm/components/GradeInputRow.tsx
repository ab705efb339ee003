import { useState } from "react";
import { useFormContext } from "react-hook-form";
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
import { validateScore, type GradeFormValues, type GradeRow } from "../../../utils/grades/form";

interface GradeInputRowProps {
  row: GradeRow;
  index: number;
  scoreInputRef: (input: TextInput | null) => void;
  /** Called by the keyboard's return key, which keeps the keyboard open. */
  onFocusNext?: () => void;
}

export function GradeInputRow({
  row: { name, isPreschool, comment },
  index,
  scoreInputRef,
  onFocusNext,
}: GradeInputRowProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<GradeFormValues>();
  const [isCommentAdded, setIsCommentAdded] = useState(false);
  const hasCommentField = isCommentAdded || isPreschool || comment !== "";

  return (
    <Column gap="sm">
      <Row gap="sm">
        <Avatar name={name} size={36} />
        <Column fill>
          <Text weight="semiBold">{name}</Text>
        </Column>
        {!hasCommentField && (
          <IconButton
            icon="chatbubble-ellipses-outline"
            color="textMuted"
            label={t("grades.form.addComment", { name })}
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
                    scoreInputRef(input);
                  }}
                  isLabelHidden
                  label={t("grades.form.scoreLabel", { name })}
                  placeholder={t("grades.form.scorePlaceholder")}
                  inputMode="decimal"
                  returnKeyType={onFocusNext ? "next" : "done"}
                  submitBehavior={onFocusNext ? "submit" : "blurAndSubmit"}
                  onSubmitEditing={onFocusNext}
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
              label={t("grades.form.commentLabel", { name })}
              placeholder={t("grades.comment")}
              maxLength={fieldLimits.saveAssessment["grades.comment"]}
              style={styles.commentText}
            />
          )}
        </FormField>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  scoreField: { width: 84 },
  scoreText: { textAlign: "center" },
  commentText: { minHeight: 48 },
});
