import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../api/fieldLimits";
import type { RequestBody } from "../../api/types";
import { ACADEMY_ROLE_TILES } from "../../constants/members";
import { useMembers } from "../../hooks/api/useMembers";
import { Field, type FieldProps } from "../forms/Field";
import { FormField } from "../forms/FormField";
import { TextField } from "../forms/TextField";
import { QueryContent } from "../layout/QueryContent";
import { ListCardShape } from "../skeletons/SkeletonShapes";
import { Card } from "../ui/Card";
import { CheckMark } from "../ui/CheckMark";
import { ChipMultiSelect } from "../ui/ChipMultiSelect";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Section } from "../ui/Section";

export type MemberValues = Required<RequestBody<"updateMember">>;

const STAFF_ROLES = ["instructor", "manager"] as const;

/** The name, role and classes of a member or an invite. */
export function MemberFields({ control }: { control: Control<MemberValues> }) {
  const { t } = useTranslation();
  const selectedRole = useWatch({ control, name: "role" });

  return (
    <>
      <Card>
        <FormField control={control} name="name" isRequired>
          {(field) => (
            <TextField
              label={t("members.form.name")}
              hint={t("members.form.nameHint")}
              placeholder={t("members.form.namePlaceholder")}
              maxLength={fieldLimits.issueMemberInvite.name}
              {...field}
            />
          )}
        </FormField>
      </Card>
      <FormField control={control} name="role">
        {({ value, onChange }) => (
          <RoleField label={t("members.form.role")} value={value} onChange={onChange} />
        )}
      </FormField>
      {selectedRole === "instructor" && (
        <FormField control={control} name="classIds">
          {({ value, onChange }) => (
            <ClassesField label={t("members.form.classes")} value={value} onChange={onChange} />
          )}
        </FormField>
      )}
    </>
  );
}

function RoleField({ label, value, onChange }: FieldProps<MemberValues["role"]>) {
  const { t } = useTranslation();
  return (
    <Section title={label}>
      <Card variant="list" role="radiogroup" aria-label={label}>
        {STAFF_ROLES.map((role) => (
          <ListRow
            key={role}
            role="radio"
            aria-checked={role === value}
            leading={<IconTile {...ACADEMY_ROLE_TILES[role]} />}
            title={t(`members.role.${role}`)}
            caption={t(`members.access.${role}`)}
            trailing={<CheckMark isChecked={role === value} />}
            hasChevron={false}
            onPress={() => onChange(role)}
          />
        ))}
      </Card>
    </Section>
  );
}

function ClassesField({ label, value, onChange }: FieldProps<string[]>) {
  const { t } = useTranslation();
  const query = useMembers();
  return (
    <Section title={label}>
      <QueryContent query={query} skeleton={<ListCardShape rowCount={1} />}>
        {({ classes }) => (
          <Card>
            <Field
              isLabelHidden
              label={label}
              hint={t(
                classes.length > 0 ? "members.form.classesHint" : "members.form.noClassesHint",
              )}
            >
              <ChipMultiSelect
                label={label}
                options={classes.map(({ id, name }) => ({ value: id, label: name }))}
                values={value}
                onChange={onChange}
              />
            </Field>
          </Card>
        )}
      </QueryContent>
    </Section>
  );
}
