import type { ColorName } from "../../constants/theme";
import { Column, Row } from "./Flex";
import { Text } from "./Text";

interface StatisticRowProps {
  statistics: { label: string; value: string; color?: ColorName }[];
}

export function StatisticRow({ statistics }: StatisticRowProps) {
  return (
    <Row gap="sm" align="flex-start">
      {statistics.map(({ label, value, color }) => (
        <Column key={label} accessible fill>
          <Text variant="title" color={color} align="center" isTabular>
            {value}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
