import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import type { Schemas } from "../../../api/types";
import { InquiryCard } from "../../../components/inquiries/InquiryCard";
import { Chip } from "../../../components/ui/Chip";
import { IconButton } from "../../../components/ui/IconButton";
import { useUpdateInquiry } from "../../../hooks/api/useInquiries";
import { showSuccessToast } from "../../../state/toast";
import { formatSenderName, getAdjacentStages, type EditedInquiry } from "../../../utils/inquiries";
import { RosterChip } from "./RosterChip";

/** On a narrower screen, or with larger text, three labelled chips do not fit on one line. */
const MIN_WIDTH_WITH_BACK_LABEL = 375;

interface BoardCardProps {
  inquiry: EditedInquiry;
  onOpen: () => void;
}

export function BoardCard({ inquiry, onOpen }: BoardCardProps) {
  const { t } = useTranslation();
  const updateInquiry = useUpdateInquiry();
  const { previousStage, nextStage } = getAdjacentStages(inquiry.stage);
  const name = formatSenderName(inquiry);
  const { width, fontScale } = useWindowDimensions();
  const hasBackLabel = width / fontScale >= MIN_WIDTH_WITH_BACK_LABEL;

  function getMoveProps(stage: Schemas["InquiryStage"]) {
    const label = t(`inquiries.stage.${stage}`);
    return {
      label,
      "aria-label": t("inquiries.board.moveLabel", { name, stage: label }),
      onPress: () => {
        updateInquiry(inquiry, { stage });
        showSuccessToast(t("inquiries.board.moved", { name, stage: label }), {
          label: t("common.undo"),
          onPress: () => updateInquiry(inquiry, { stage: inquiry.stage }),
        });
      },
    };
  }

  return (
    <InquiryCard
      inquiry={inquiry}
      headerAction={
        <IconButton
          icon="ellipsis-horizontal"
          color="textMuted"
          label={t("inquiries.board.openLabel", { name })}
          onPress={onOpen}
        />
      }
    >
      {previousStage &&
        (hasBackLabel ? (
          <Chip isCompact icon="arrow-back" {...getMoveProps(previousStage)} />
        ) : (
          <IconButton icon="arrow-back" color="textMuted" {...getMoveProps(previousStage)} />
        ))}
      {nextStage ? (
        <Chip isCompact isSelected trailingIcon="arrow-forward" {...getMoveProps(nextStage)} />
      ) : (
        <RosterChip inquiry={inquiry} />
      )}
    </InquiryCard>
  );
}
