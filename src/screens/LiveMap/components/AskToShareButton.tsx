import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui/Banner";
import { Button } from "../../../components/ui/Button";
import { useRequestLocationShare } from "../../../hooks/api/useChildLocation";

export function AskToShareButton({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const request = useRequestLocationShare();
  return (
    <>
      {request.isSuccess && (
        <Banner icon="checkmark-circle" tone="success" message={t("safety.liveMap.asked")} />
      )}
      <Button
        icon="notifications-outline"
        variant={request.isSuccess ? "dashed" : "filled"}
        label={t(request.isSuccess ? "safety.liveMap.askAgain" : "safety.liveMap.ask")}
        onPress={() => request.mutateAsync(childId)}
      />
    </>
  );
}
