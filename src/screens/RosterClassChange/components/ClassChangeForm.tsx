import { useTranslation } from "react-i18next";
import { DateField } from "../../../components/forms/DateField";
import { Field } from "../../../components/forms/Field";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Avatar } from "../../../components/ui/Avatar";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { ChipMultiSelect } from "../../../components/ui/ChipMultiSelect";
import { ExpandableList } from "../../../components/ui/ExpandableList";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { useStudentNames } from "../../../hooks/useStudentNames";
import type { Roster, RosterEntry } from "../../../types/roster";
import { changeClassIds, getClassIdsOn } from "../../../utils/roster/datedChanges";
import { describeClasses } from "../../../utils/roster/text";
import { useClassChange } from "../useClassChange";

const PAGE_SIZE = 50;

export function ClassChangeForm({ classes, entries }: Roster) {
  const { t } = useTranslation();
  const { formatStudentName } = useStudentNames();
  const { change, ...form } = useClassChange(entries);
  const count = entries.length;
  const options = classes.map(({ id, name }) => ({ value: id, label: name }));
  const removableIds = new Set(
    entries.flatMap(({ classIds, upcomingClassChanges }) => [
      ...classIds,
      ...upcomingClassChanges.map(({ classId }) => classId),
    ]),
  );

  function renderStudent(entry: RosterEntry) {
    const classIds = getClassIdsOn(entry, change.fromDate);
    const previousText = describeClasses({ classIds, grade: null }, classes);
    const nextText = describeClasses(
      { classIds: changeClassIds(classIds, change), grade: null },
      classes,
    );
    return (
      <ListRow
        key={entry.id}
        leading={<Avatar name={entry.name} size={36} />}
        title={formatStudentName(entry.id, entry.name)}
        caption={previousText === nextText ? previousText : `${previousText} → ${nextText}`}
      />
    );
  }

  return (
    <StackScreen
      title={t("rosterRecord.classChange.title")}
      footer={
        <Button
          label={t("rosterRecord.classChange.submit", { count })}
          disabled={!form.canSave}
          onPress={form.saveChange}
        />
      }
    >
      <ScrollContent>
        <Card gap="lg">
          {removableIds.size > 0 && (
            <Field label={t("rosterRecord.classChange.removed")}>
              <ChipMultiSelect
                label={t("rosterRecord.classChange.removed")}
                options={options.filter(({ value }) => removableIds.has(value))}
                values={change.removedClassIds}
                onChange={form.setRemovedClassIds}
              />
            </Field>
          )}
          <Field label={t("rosterRecord.classChange.added")}>
            <ChipMultiSelect
              label={t("rosterRecord.classChange.added")}
              options={options}
              values={change.addedClassIds}
              onChange={form.setAddedClassIds}
            />
          </Field>
          <DateField
            label={t("rosterRecord.classChange.date")}
            hint={t("rosterRecord.classChange.dateHint")}
            value={change.fromDate}
            onChange={form.setFromDate}
          />
        </Card>
        <Section title={t("roster.titleWithCount", { count })}>
          <Card variant="list">
            <ExpandableList items={entries} pageSize={PAGE_SIZE} renderItem={renderStudent} />
          </Card>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
