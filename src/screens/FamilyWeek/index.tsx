import { useState } from "react";
import { useTranslation } from "react-i18next";
import { invalidateAccountQueries } from "../../cache/queryClient";
import { RefusedHouseholdEdits } from "../../components/family/RefusedHouseholdEdits";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { Skeleton } from "../../components/skeletons/Skeleton";
import { HeroCardShape } from "../../components/skeletons/SkeletonShapes";
import { Button } from "../../components/ui/Button";
import { ChipSelect } from "../../components/ui/ChipSelect";
import { Row } from "../../components/ui/Flex";
import { Footnote } from "../../components/ui/Footnote";
import { IconButton } from "../../components/ui/IconButton";
import { TextButton } from "../../components/ui/TextButton";
import { useFamilyClassSessions } from "../../hooks/api/useFamilyPlanner";
import { useHousehold } from "../../hooks/api/useHousehold";
import { useToday } from "../../hooks/time/useToday";
import { useSheet } from "../../hooks/useSheet";
import { useDeviceServices } from "../../services/DeviceServices";
import { shiftDate, WEEKDAYS } from "../../utils/dates";
import { listWeekDates } from "../../utils/family/classSessions";
import { describeClassSession } from "../../utils/family/classSessionText";
import { EnrollmentPickerSheet } from "./components/EnrollmentPickerSheet";
import { WeekContent } from "./components/WeekContent";

const ALL_CHILDREN = "all";
const SKELETON = <HeroCardShape bodyHeight={360} />;

export function FamilyWeekScreen() {
  const { t } = useTranslation();
  const { systemApps } = useDeviceServices();
  const today = useToday();
  const [selectedChildId, setSelectedChildId] = useState(ALL_CHILDREN);
  const [isNextWeek, setIsNextWeek] = useState(false);
  const timesSheet = useSheet();
  const dates = listWeekDates(isNextWeek ? shiftDate(today, WEEKDAYS.length) : today);
  const { query, household } = useHousehold();
  const week = useFamilyClassSessions(dates);

  const children = household?.children ?? [];
  const childId = children.find(({ id }) => id === selectedChildId)?.id ?? ALL_CHILDREN;
  const isShown = (id: string) => childId === ALL_CHILDREN || id === childId;
  const shownChildren = children.filter(({ id }) => isShown(id));
  const classSessions = week.classSessions.filter((classSession) => isShown(classSession.childId));
  const shareWeek = () =>
    systemApps.shareText(
      classSessions.map((classSession) => describeClassSession(classSession, children)).join("\n"),
    );

  return (
    <StackScreen
      title={t("planner.week.title")}
      actions={
        classSessions.length > 0 && (
          <IconButton icon="share-outline" label={t("planner.week.share")} onPress={shareWeek} />
        )
      }
      footer={
        children.length > 0 && (
          <Button icon="add" label={t("planner.times.add")} onPress={timesSheet.open} />
        )
      }
    >
      <ScrollContent onRefresh={invalidateAccountQueries}>
        <RefusedHouseholdEdits />
        <Row wrap gap="sm" justify="space-between">
          {children.length > 1 && (
            <ChipSelect
              label={t("family.child.sectionTitle")}
              options={[
                { value: ALL_CHILDREN, label: t("planner.week.all") },
                ...children.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={childId}
              onChange={setSelectedChildId}
            />
          )}
          <TextButton
            icon="calendar-outline"
            label={t(isNextWeek ? "planner.week.thisWeek" : "planner.week.nextWeek")}
            onPress={() => setIsNextWeek(!isNextWeek)}
          />
        </Row>
        <QueryContent query={query} skeleton={SKELETON}>
          {() =>
            !week.query.isFetched ? (
              <Skeleton>{SKELETON}</Skeleton>
            ) : (
              <>
                <WeekContent
                  dates={dates}
                  classSessions={classSessions}
                  shownChildren={shownChildren}
                />
                {week.isIncomplete && <Footnote>{t("planner.incomplete")}</Footnote>}
              </>
            )
          }
        </QueryContent>
      </ScrollContent>
      <EnrollmentPickerSheet shownChildren={shownChildren} {...timesSheet.props} />
    </StackScreen>
  );
}
