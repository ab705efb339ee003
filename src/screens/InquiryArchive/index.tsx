import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { RefusedEdits } from "../../components/edits/RefusedEdits";
import { InquiryCard } from "../../components/inquiries/InquiryCard";
import { PagedList } from "../../components/layout/PagedList";
import { StackScreen } from "../../components/layout/StackScreen";
import { TextCardShapes } from "../../components/skeletons/SkeletonShapes";
import { Chip } from "../../components/ui/Chip";
import { EmptyState } from "../../components/ui/EmptyState";
import {
  INQUIRY_OPERATION_IDS,
  useArchivedInquiries,
  useUpdateInquiry,
} from "../../hooks/api/useInquiries";
import { showSuccessToast } from "../../state/toast";
import { applyInquiryEdits } from "../../utils/inquiries";

export function InquiryArchiveScreen() {
  const { t } = useTranslation();
  const { query, edits } = useArchivedInquiries();
  const updateInquiry = useUpdateInquiry();

  function restoreInquiry(inquiry: Schemas["Inquiry"]) {
    updateInquiry(inquiry, { isArchived: false });
    showSuccessToast(
      t("inquiries.archive.restored", { stage: t(`inquiries.stage.${inquiry.stage}`) }),
    );
  }

  function renderInquiry(storedInquiry: Schemas["Inquiry"]) {
    const inquiry = applyInquiryEdits(storedInquiry, edits);
    return (
      <InquiryCard inquiry={inquiry}>
        <Chip
          isCompact
          isSelected
          icon="arrow-undo-outline"
          label={t("inquiries.archive.restore")}
          disabled={!inquiry.isArchived}
          onPress={() => restoreInquiry(inquiry)}
        />
      </InquiryCard>
    );
  }

  return (
    <StackScreen title={t("inquiries.archive.title")}>
      <PagedList
        query={query}
        skeleton={<TextCardShapes />}
        header={<RefusedEdits operationIds={INQUIRY_OPERATION_IDS} />}
        renderItem={renderInquiry}
        emptyState={
          <EmptyState
            title={t("inquiries.archive.emptyTitle")}
            message={t("inquiries.archive.emptyMessage")}
          />
        }
      />
    </StackScreen>
  );
}
