import { useEffect } from "react";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Rect } from "react-native-svg";
import { DURATION_MS, RADIUS } from "../../constants/theme";

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface AnimatedBarProps {
  x: string;
  width: string;
  baselineY: number;
  height: number;
  color: string;
}

/** An SVG bar that grows upward from `baselineY`. */
export function AnimatedBar({ x, width, baselineY, height, color }: AnimatedBarProps) {
  const currentHeight = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => {
    // withTiming extrapolates below 0 if the first frame's timestamp precedes its start time.
    const drawnHeight = Math.max(0, currentHeight.get());
    return { y: baselineY - drawnHeight, height: drawnHeight };
  });

  useEffect(() => {
    currentHeight.set(
      withTiming(height, { duration: DURATION_MS.bar, easing: Easing.out(Easing.cubic) }),
    );
  }, [currentHeight, height]);

  return (
    // eslint-disable-next-line @typescript-eslint/no-deprecated -- The deprecation is of the x transform; on a Rect, x is its position.
    <AnimatedRect x={x} width={width} rx={RADIUS.tag} fill={color} animatedProps={animatedProps} />
  );
}
