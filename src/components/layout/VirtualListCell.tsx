import { useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * A layout event can arrive after a search has recycled or removed its cell, and FlashList's earlier
 * `onLayout` would throw for its index: https://github.com/Shopify/flash-list/issues/2291
 */
export function VirtualListCell({ onLayout, ...props }: ViewProps) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
