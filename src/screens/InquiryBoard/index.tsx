import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { RefusedEdits } from "../../components/edits/RefusedEdits";
import { NextPageStatus } from "../../components/layout/NextPageStatus";
import { QueryFallback } from "../../components/layout/QueryFallback";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StackScreen } from "../../components/layout/StackScreen";
import { StaleDataBanner } from "../../components/layout/StaleDataBanner";
import { Button } from "../../components/ui/Button";
import { IconButton } from "../../components/ui/IconButton";
import { INQUIRY_OPERATION_IDS, useInquiryBoard } from "../../hooks/api/useInquiries";
import { useRecordSheet } from "../../hooks/useRecordSheet";
import type { EditedInquiry } from "../../utils/inquiries";
import { BoardShape } from "./components/BoardShape";
import { InquirySheet } from "./components/InquirySheet";
import { StageList } from "./components/StageList";
import { StagePager } from "./components/StagePager";

export function InquiryBoardScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, columns } = useInquiryBoard();
  const sheet = useRecordSheet<EditedInquiry>();

  return (
    <StackScreen
      title={t("inquiries.title")}
      footer={
        <Button
          icon="add"
          label={t("inquiries.byPhone.add")}
          onPress={() => navigation.navigate("PhoneInquiryForm")}
        />
      }
      actions={
        <IconButton
          icon="archive-outline"
          label={t("inquiries.archive.title")}
          onPress={() => navigation.navigate("InquiryArchive")}
        />
      }
    >
      {columns ? (
        <StagePager columns={columns}>
          {(column) => (
            <StageList
              column={column}
              header={
                <>
                  <StaleDataBanner query={query} />
                  <RefusedEdits operationIds={INQUIRY_OPERATION_IDS} />
                </>
              }
              footer={column.remainingCount > 0 ? <NextPageStatus query={query} /> : null}
              onOpen={sheet.open}
              onRefresh={query.refetch}
            />
          )}
        </StagePager>
      ) : (
        <ScrollContent>
          <QueryFallback query={query} skeleton={<BoardShape />} />
        </ScrollContent>
      )}
      {sheet.record && <InquirySheet key={sheet.key} inquiry={sheet.record} {...sheet.props} />}
    </StackScreen>
  );
}
