import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { ChipSelect } from "../../../components/ui/ChipSelect";
import { SPACE } from "../../../constants/theme";
import { useContentWidth } from "../../../hooks/useContentWidth";
import type { StageColumn } from "../../../utils/inquiries";
import { formatNumber } from "../../../utils/money";

const SCROLL_EVENT_INTERVAL_MS = 16;

interface StagePagerProps {
  columns: StageColumn[];
  children: (column: StageColumn) => ReactNode;
}

/** One page for each stage. The scroll position decides which chip is selected. */
export function StagePager({ columns, children }: StagePagerProps) {
  const { t } = useTranslation();
  const { width } = useContentWidth();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);

  return (
    <>
      <View style={styles.bar}>
        <ChipSelect
          layout="segments"
          label={t("inquiries.board.stageLabel")}
          options={columns.map(({ stage, totalCount }, index) => ({
            value: index,
            label: `${t(`inquiries.stage.${stage}`)} ${formatNumber(totalCount)}`,
          }))}
          value={pageIndex}
          onChange={(index) =>
            scrollViewRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced })
          }
        />
      </View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {columns.map((column, index) => (
          <View
            key={column.stage}
            aria-hidden={index !== pageIndex}
            style={[styles.page, { width }]}
          >
            {children(column)}
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  page: { height: "100%" },
});
