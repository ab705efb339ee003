import { useTranslation } from "react-i18next";
import { QueryContent } from "../../components/layout/QueryContent";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { ListCardShape } from "../../components/skeletons/SkeletonShapes";
import { useSignedInDevices } from "../../hooks/api/useSessions";
import { CurrentPhoneSection } from "./components/CurrentPhoneSection";
import { OtherPhonesSection } from "./components/OtherPhonesSection";

export function SignedInPhonesScreen() {
  const { t } = useTranslation();
  const query = useSignedInDevices();

  return (
    <StackScreen title={t("signedInPhones.title")}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent
          query={query}
          skeleton={
            <>
              <ListCardShape rowCount={1} />
              <ListCardShape rowCount={2} />
            </>
          }
        >
          {({ items }) => {
            const currentDevice = items.find((device) => device.isCurrent);
            return (
              <>
                {currentDevice && <CurrentPhoneSection device={currentDevice} />}
                <OtherPhonesSection devices={items.filter((device) => !device.isCurrent)} />
              </>
            );
          }}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
