import { RADIUS, type Tone } from "../../constants/theme";
import { useColors } from "../../hooks/useColors";
import { sumBy } from "../../utils/collections";
import { getInitial } from "../../utils/names";
import { Column } from "./Flex";
import { Text } from "./Text";

const TONES: Tone[] = ["primary", "secondary", "accent", "success", "warning"];

interface AvatarProps {
  name: string;
  size?: number;
  /** Consecutive values give different colors. Defaults to a hash of `name`. */
  toneIndex?: number;
}

export function Avatar({ name, size = 44, toneIndex }: AvatarProps) {
  const nameHash = sumBy(Array.from(name), (character) => character.charCodeAt(0));
  const tone = TONES[(toneIndex ?? nameHash) % TONES.length] ?? "primary";
  const backgroundColor = useColors()[`${tone}Soft`];
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADIUS.pill, backgroundColor }}
    >
      <Text
        variant={size > 48 ? "title" : "heading"}
        color={`${tone}Text`}
        allowFontScaling={false}
      >
        {getInitial(name)}
      </Text>
    </Column>
  );
}
