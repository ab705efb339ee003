import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { getUsableData } from "../../cache/getUsableData";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { HeroCardShape, ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { useEntrance } from "../../hooks/api/useEntrance";
import { useCurrentAcademy } from "../../hooks/useCurrentAcademy";
import { useDeviceServices } from "../../services/DeviceServices";
import { createPosterPdf } from "../../utils/attendance/createPosterPdf";
import { formatEntranceCode, MAX_SCAN_DISTANCE_M } from "../../utils/attendance/entranceCode";
import { EntranceSettings } from "./components/EntranceSettings";
import { PosterPreview } from "./components/PosterPreview";

const SKELETON = (
  <>
    <HeroCardShape bodyHeight={280} />
    <ListCardShape rowCount={2} />
  </>
);

export function EntranceCodeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pdf } = useDeviceServices();
  const academy = useCurrentAcademy();
  const query = useEntrance();
  const code = getUsableData(query)?.code;
  const poster = code && {
    academyName: academy.name,
    payload: formatEntranceCode({ academyId: academy.id, signature: code.signature }),
    issuedAt: code.issuedAt,
  };

  return (
    <StackScreen
      title={t("entrance.title")}
      footer={
        poster && (
          <Button
            icon="print-outline"
            label={t("entrance.print")}
            // After a reissue, the previous code is on screen until the refetch ends.
            disabled={query.isFetching}
            onPress={async () => pdf.share(await createPosterPdf(poster))}
          />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={SKELETON}>
          {() =>
            poster ? (
              <>
                <PosterPreview poster={poster} />
                <EntranceSettings />
              </>
            ) : (
              <EmptyState
                title={t("entrance.emptyTitle")}
                message={t("entrance.emptyMessage", { distanceM: MAX_SCAN_DISTANCE_M })}
                action={{
                  variant: "filled",
                  icon: "location",
                  label: t("entrance.setPosition"),
                  onPress: () => navigation.navigate("EntrancePosition"),
                }}
              />
            )
          }
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
