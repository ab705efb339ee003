import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../../constants/theme";
import { formatSido, getChildLevel, type Region } from "../../utils/directory/regions";
import { Chip } from "../ui/Chip";
import { ChipRow } from "../ui/ChipRow";
import { Row } from "../ui/Flex";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

interface RegionStepsProps {
  parent: Region;
  onChange: (parent: Region) => void;
}

/** The path to the level being chosen. Pressing a step returns to the list that it came from. */
export function RegionSteps({ parent, onChange }: RegionStepsProps) {
  const { t } = useTranslation();
  const { sido, sigungu } = parent;
  const steps = [];
  if (sido) steps.push({ label: formatSido(sido), parent: {} });
  if (sigungu) steps.push({ label: sigungu, parent: { sido } });

  return (
    <ChipRow isScrollable>
      <Row gap="xs" style={styles.steps}>
        {steps.map((step) => (
          <Fragment key={step.label}>
            <Chip
              isSelected
              label={step.label}
              trailingIcon="close"
              aria-label={t("regions.change", { area: step.label })}
              onPress={() => onChange(step.parent)}
            />
            <Icon name="chevron-forward" size={14} color="textMuted" />
          </Fragment>
        ))}
        <Text role="heading" variant="secondary" weight="semiBold" color="textMuted">
          {t(`regions.level.${getChildLevel(parent)}`)}
        </Text>
      </Row>
    </ChipRow>
  );
}

const styles = StyleSheet.create({ steps: { minHeight: MIN_TOUCH_SIZE } });
