import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { PagedList } from "../../components/layout/PagedList";
import { StackScreen } from "../../components/layout/StackScreen";
import { TextCardShapes } from "../../components/skeletons/SkeletonShapes";
import { EmptyState } from "../../components/ui/EmptyState";
import { useSentInquiries } from "../../hooks/api/useInquiries";
import { SentInquiryCard } from "./components/SentInquiryCard";

export function SentInquiriesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSentInquiries();

  return (
    <StackScreen title={t("inquiries.sent.title")}>
      <PagedList
        query={query}
        skeleton={<TextCardShapes />}
        renderItem={(inquiry) => <SentInquiryCard inquiry={inquiry} />}
        emptyState={
          <EmptyState
            title={t("inquiries.sent.emptyTitle")}
            message={t("inquiries.sent.emptyMessage")}
            action={{
              label: t("inquiries.sent.findAcademy"),
              onPress: () => navigation.navigate("Tabs", { screen: "Search" }, { pop: true }),
            }}
          />
        }
      />
    </StackScreen>
  );
}
