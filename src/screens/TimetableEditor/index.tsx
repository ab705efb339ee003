import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { ClassSheet } from "../../components/listing/ClassSheet";
import { HeroCardShape } from "../../components/skeletons/SkeletonShapes";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Footnote } from "../../components/ui/Footnote";
import { IconTile } from "../../components/ui/IconTile";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";
import { Tag } from "../../components/ui/Tag";
import { useListing } from "../../hooks/api/useListing";
import { useRecordSheet } from "../../hooks/useRecordSheet";
import { formatDate } from "../../utils/dates";
import { formatSlots, type ClassSlot } from "../../utils/listing/classSchedules";
import { TimetableGrid } from "./components/TimetableGrid";
import { getClassTone } from "./getClassTone";

export function TimetableEditorScreen() {
  const { t } = useTranslation();
  const query = useListing();
  const sheet = useRecordSheet<Schemas["TimetableClass"]>();
  const addClass = (slots: ClassSlot[]) => sheet.open({ id: randomUUID(), name: "", slots });

  return (
    <StackScreen
      title={t("listing.timetable.title")}
      footer={
        query.data && (
          <Button icon="add" label={t("listing.timetable.add")} onPress={() => addClass([])} />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<HeroCardShape bodyHeight={320} />}>
          {({ classes }) => (
            <>
              <Footnote>
                {t(classes.length === 0 ? "listing.timetable.emptyHint" : "listing.timetable.hint")}
              </Footnote>
              <TimetableGrid
                classes={classes}
                onClassPress={sheet.open}
                onCellPress={(slot) => addClass([slot])}
              />
              {classes.length > 0 && (
                <Section title={t("listing.timetable.count", { count: classes.length })}>
                  <Card variant="list">
                    {classes.map((timetableClass, index) => (
                      <ListRow
                        key={timetableClass.id}
                        leading={<IconTile icon="time" tone={getClassTone(index)} />}
                        title={timetableClass.name}
                        caption={
                          formatSlots(timetableClass.slots) || t("listing.timetable.noSlots")
                        }
                        tags={
                          timetableClass.fromDate && (
                            <Tag
                              tone="accent"
                              label={t("listing.timetable.startsOn", {
                                date: formatDate(timetableClass.fromDate, "monthDay"),
                              })}
                            />
                          )
                        }
                        onPress={() => sheet.open(timetableClass)}
                      />
                    ))}
                  </Card>
                </Section>
              )}
            </>
          )}
        </QueryContent>
      </ScrollContent>
      {sheet.record && (
        <ClassSheet key={sheet.key} timetableClass={sheet.record} {...sheet.props} />
      )}
    </StackScreen>
  );
}
