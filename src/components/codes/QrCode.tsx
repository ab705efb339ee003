import { create as createQrCode } from "qrcode";
import { memo } from "react";
import Svg, { Path, Rect } from "react-native-svg";

/** The margin that ISO/IEC 18004 requires, in modules. */
const QUIET_ZONE_SIZE = 4;

/** Black on white in both themes, since some scanners cannot read an inverted code. */
export const QrCode = memo(function QrCode({ value, size }: { value: string; size: number }) {
  const { modules } = createQrCode(value);
  const sideLength = modules.size + 2 * QUIET_ZONE_SIZE;
  const squares = Array.from(modules.data, (isDark, index) => {
    const x = QUIET_ZONE_SIZE + (index % modules.size);
    const y = QUIET_ZONE_SIZE + Math.floor(index / modules.size);
    return isDark ? `M${x} ${y}h1v1h-1z` : "";
  });

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${sideLength} ${sideLength}`}>
      <Rect width={sideLength} height={sideLength} fill="white" />
      <Path d={squares.join("")} fill="black" />
    </Svg>
  );
});
