import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { VirtualList } from "../../../components/layout/VirtualList";
import { EmptyState } from "../../../components/ui/EmptyState";
import type { Action } from "../../../hooks/useAction";
import type { EditedInquiry, StageColumn } from "../../../utils/inquiries";
import { BoardCard } from "./BoardCard";

interface StageListProps {
  column: StageColumn;
  header: ReactNode;
  footer: ReactElement | null;
  onOpen: (inquiry: EditedInquiry) => void;
  onRefresh: Action;
}

export function StageList({ column, header, footer, onOpen, onRefresh }: StageListProps) {
  const { t } = useTranslation();
  const { stage, inquiries } = column;

  return (
    <VirtualList
      items={inquiries}
      renderItem={(inquiry) => <BoardCard inquiry={inquiry} onOpen={() => onOpen(inquiry)} />}
      header={header}
      emptyState={
        <EmptyState
          title={t(`inquiries.board.empty.${stage}.title`)}
          message={t(`inquiries.board.empty.${stage}.message`)}
        />
      }
      footer={footer}
      onRefresh={onRefresh}
    />
  );
}
