import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Chip } from "../../../components/ui/Chip";
import { SPACE } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";

export const SECTION_BAR_HEIGHT = 52;

/** Keeps the previous chip in view beside the active one. */
const ACTIVE_CHIP_INSET = 120;

interface SectionBarProps {
  labels: string[];
  activeIndex: number;
  onSelect: (index: number) => void;
}

export function SectionBar({ labels, activeIndex, onSelect }: SectionBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsByIndexRef = useRef(new Map<number, number>());

  useEffect(() => {
    const chipOffset = offsetsByIndexRef.current.get(activeIndex) ?? 0;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, chipOffset - ACTIVE_CHIP_INSET),
      animated: !isMotionReduced,
    });
  }, [activeIndex, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t("academyDetail.sectionsLabel")}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {labels.map((label, index) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={index === activeIndex}
          onLayout={(event) => offsetsByIndexRef.current.set(index, event.nativeEvent.layout.x)}
          onPress={() => onSelect(index)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { height: SECTION_BAR_HEIGHT, backgroundColor: colors.background },
  chips: { alignItems: "center", gap: SPACE.sm, paddingHorizontal: SPACE.lg },
}));
