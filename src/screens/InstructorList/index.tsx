import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Avatar } from "../../components/ui/Avatar";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { EmptyState } from "../../components/ui/EmptyState";
import { ListRow } from "../../components/ui/ListRow";
import { useListing } from "../../hooks/api/useListing";
import { useRecordSheet } from "../../hooks/useRecordSheet";
import { InstructorSheet } from "./components/InstructorSheet";

export function InstructorListScreen() {
  const { t } = useTranslation();
  const query = useListing();
  const sheet = useRecordSheet<Schemas["Instructor"]>();
  const addInstructor = () => sheet.open({ id: randomUUID(), name: "", subject: "" });

  return (
    <StackScreen
      title={t("listing.instructors.title")}
      footer={
        query.data && (
          <Button icon="add" label={t("listing.instructors.add")} onPress={addInstructor} />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<ListCardShape />}>
          {({ instructors }) =>
            instructors.length === 0 ? (
              <EmptyState
                title={t("listing.instructors.emptyTitle")}
                message={t("listing.instructors.emptyMessage")}
              />
            ) : (
              <Card variant="list">
                {instructors.map((instructor) => (
                  <ListRow
                    key={instructor.id}
                    leading={<Avatar name={instructor.name} />}
                    title={instructor.name}
                    caption={instructor.subject}
                    onPress={() => sheet.open(instructor)}
                  />
                ))}
              </Card>
            )
          }
        </QueryContent>
      </ScrollContent>
      {sheet.record && (
        <InstructorSheet key={sheet.key} instructor={sheet.record} {...sheet.props} />
      )}
    </StackScreen>
  );
}
