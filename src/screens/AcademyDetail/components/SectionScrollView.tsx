import { useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useScrollProps } from "../../../components/layout/useScrollProps";
import { Column } from "../../../components/ui/Flex";
import { SPACE } from "../../../constants/theme";
import type { Action } from "../../../hooks/useAction";
import { sumBy } from "../../../utils/collections";
import { SECTION_BAR_HEIGHT, SectionBar } from "./SectionBar";

const SECTION_BAR_INDEX = 1;
const SCROLL_EVENT_INTERVAL_MS = 50;

/** An upper bound for the platform's scroll animation. */
const JUMP_DURATION_MS = 800;

export interface ScrollSection {
  label: string;
  content: ReactNode;
}

interface SectionScrollViewProps {
  header: ReactNode;
  sections: ScrollSection[];
  onHeaderVisibilityChange: (isVisible: boolean) => void;
  onRefresh: Action;
}

/** A page whose sticky chips jump to a section, and follow the section that is being read. */
export function SectionScrollView({
  header,
  sections,
  onHeaderVisibilityChange,
  onRefresh,
}: SectionScrollViewProps) {
  const scrollProps = useScrollProps(onRefresh);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const headerHeightRef = useRef(Infinity);
  const heightsByLabelRef = useRef(new Map<string, number>());
  const jumpEndMsRef = useRef(0);
  const [activeIndex, setActiveIndex] = useState(0);

  /** The scroll offset at which a section sits right below the sticky chips. */
  function getSectionOffset(index: number): number {
    const getHeight = ({ label }: ScrollSection) => heightsByLabelRef.current.get(label) ?? 0;
    return headerHeightRef.current + sumBy(sections.slice(0, index), getHeight);
  }

  function jumpToSection(index: number) {
    jumpEndMsRef.current = Date.now() + JUMP_DURATION_MS;
    setActiveIndex(index);
    scrollViewRef.current?.scrollTo({ y: getSectionOffset(index), animated: !isMotionReduced });
  }

  function followScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    onHeaderVisibilityChange(contentOffset.y < headerHeightRef.current - SPACE.xxl);
    // A short last section cannot reach the top, and its chip must stay selected after a jump.
    if (Date.now() < jumpEndMsRef.current) return;

    const isAtEnd =
      contentOffset.y > Math.max(0, contentSize.height - layoutMeasurement.height - 1);
    const readingOffset = isAtEnd ? Infinity : contentOffset.y + SECTION_BAR_HEIGHT;
    const reachedCount = sections.filter(
      (_, index) => getSectionOffset(index) <= readingOffset,
    ).length;
    setActiveIndex(Math.max(0, reachedCount - 1));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      stickyHeaderIndices={[SECTION_BAR_INDEX]}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={(event) => followScroll(event.nativeEvent)}
      {...scrollProps}
    >
      <Column
        gap="md"
        onLayout={(event) => {
          headerHeightRef.current = event.nativeEvent.layout.height;
        }}
      >
        {header}
      </Column>
      <View style={styles.bar}>
        <SectionBar
          labels={sections.map((section) => section.label)}
          activeIndex={activeIndex}
          onSelect={jumpToSection}
        />
      </View>
      {sections.map(({ label, content }) => (
        <View
          key={label}
          style={styles.section}
          onLayout={(event) =>
            heightsByLabelRef.current.set(label, event.nativeEvent.layout.height)
          }
        >
          {content}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -SPACE.lg },
  section: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
