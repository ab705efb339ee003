import { useTranslation } from "react-i18next";
import { SPACE } from "../../constants/theme";
import { Button, type ButtonProps } from "../ui/Button";
import { Column } from "../ui/Flex";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { TextButton } from "../ui/TextButton";

interface MapFailureProps {
  onRetry: () => void;
  fallbackAction?: ButtonProps;
  bottomInset: number;
}

export function MapFailure({ onRetry, fallbackAction, bottomInset }: MapFailureProps) {
  const { t } = useTranslation();
  return (
    <Column
      fill
      gap="sm"
      align="center"
      justify="center"
      style={{ padding: SPACE.lg, marginBottom: bottomInset }}
    >
      <Icon name="map-outline" size={36} color="textMuted" />
      <Text role="alert" variant="heading" align="center">
        {t("map.loadFailed")}
      </Text>
      <TextButton icon="refresh" label={t("common.tryAgain")} onPress={onRetry} />
      {fallbackAction && <Button variant="dashed" {...fallbackAction} />}
    </Column>
  );
}
