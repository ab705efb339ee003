import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useScrollProps } from "../../../components/layout/useScrollProps";
import { EmptyState } from "../../../components/ui/EmptyState";
import { Column } from "../../../components/ui/Flex";
import { SPACE } from "../../../constants/theme";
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
  const scrollProps = useScrollProps(onRefresh);
  const { stage, inquiries } = column;

  return (
    <FlashList
      data={inquiries}
      keyExtractor={(inquiry) => inquiry.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <BoardCard inquiry={item} onOpen={() => onOpen(item)} />
        </View>
      )}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          {/* Ends a non-empty header with the column's gap. */}
          <View />
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          title={t(`inquiries.board.empty.${stage}.title`)}
          message={t(`inquiries.board.empty.${stage}.message`)}
        />
      }
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACE.md } });
