import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { EmptyState } from "../../../components/ui/EmptyState";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";

export interface ImportResult {
  addedCount: number;
  hasNewClasses: boolean;
}

export function DoneStep({ addedCount, hasNewClasses }: ImportResult) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen
      title={t("rosterImport.title")}
      footer={
        <>
          <Button
            variant="dashed"
            label={t("rosterImport.done.showRoster")}
            onPress={() => navigation.goBack()}
          />
          <Button
            label={t("rosterImport.done.invite")}
            onPress={() => navigation.navigate("FamilyInvites")}
          />
        </>
      }
    >
      <ScrollContent>
        <EmptyState
          title={t("rosterImport.done.title", { count: addedCount })}
          message={t("rosterImport.done.message")}
        />
        {hasNewClasses && (
          <Card variant="list">
            <ListRow
              leading={<IconTile icon="time" tone="secondary" />}
              title={t("rosterImport.done.setTimes")}
              caption={t("rosterImport.done.setTimesCaption")}
              onPress={() => navigation.navigate("TimetableEditor")}
            />
          </Card>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
