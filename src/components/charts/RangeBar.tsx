import { View, type DimensionValue } from "react-native";
import { RADIUS, type ColorName } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { Column, Row } from "../ui/Flex";
import { Text } from "../ui/Text";

const MARKER_SIZE = 20;
const TRACK_HEIGHT = 10;

interface LabeledValue {
  value: number;
  label: string;
}

interface RangeBarProps {
  /** The track widens beyond this to include `marker` and `reference`. */
  range: [low: number, high: number];
  band: [low: number, high: number];
  marker: LabeledValue;
  reference: LabeledValue;
}

/** A track with a shaded band, a dot labeled above and a reference line labeled below. */
export function RangeBar({ range, band, marker, reference }: RangeBarProps) {
  const styles = useStyles();
  const values = [...range, marker.value, reference.value];
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  const getRatio = (value: number) => (span === 0 ? 0.5 : (value - min) / span);
  const bandEdges = {
    left: formatOffset(getRatio(band[0])),
    right: formatOffset(1 - getRatio(band[1])),
  };

  return (
    <Column accessible>
      <ValueLabel label={marker.label} ratio={getRatio(marker.value)} color="primaryText" />
      <View style={styles.plot}>
        <View style={styles.track} />
        <View style={[styles.band, bandEdges]} />
        <View style={[styles.reference, { left: formatOffset(getRatio(reference.value)) }]} />
        <View style={[styles.marker, { left: formatOffset(getRatio(marker.value)) }]} />
      </View>
      <ValueLabel label={reference.label} ratio={getRatio(reference.value)} color="accentText" />
    </Column>
  );
}

function formatOffset(ratio: number): DimensionValue {
  return `${100 * ratio}%`;
}

/** The spacers keep the label over its value and inside the track's width. */
function ValueLabel({ label, ratio, color }: { label: string; ratio: number; color: ColorName }) {
  return (
    <Row>
      <View style={{ flexGrow: ratio }} />
      <Text variant="tag" color={color} isTabular>
        {label}
      </Text>
      <View style={{ flexGrow: 1 - ratio }} />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  plot: { height: 28, justifyContent: "center", marginHorizontal: MARKER_SIZE / 2 },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: -MARKER_SIZE / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.neutralSoft,
  },
  band: {
    position: "absolute",
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: `${colors.primary}80`,
  },
  reference: {
    position: "absolute",
    width: 2,
    height: 26,
    marginLeft: -1,
    backgroundColor: colors.accent,
  },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primaryText,
  },
}));
