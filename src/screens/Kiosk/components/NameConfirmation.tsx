import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { getHeadingWeight } from "../../../components/ui/DisplayHeading";
import { Column } from "../../../components/ui/Flex";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { DASHED_BORDER, RADIUS, SPACE } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";
import { useKioskLayout } from "../useKioskLayout";

interface NameConfirmationProps {
  givenName: string;
  isBusy: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function NameConfirmation({
  givenName,
  isBusy,
  onConfirm,
  onCancel,
}: NameConfirmationProps) {
  const { t } = useTranslation();
  const { scale, scaleText } = useKioskLayout();
  const styles = useStyles();
  const borderRadius = RADIUS.button * scale;
  return (
    <Card
      fill
      style={{ gap: 10 * scale, padding: SPACE.xl * scale, borderRadius: RADIUS.hero * scale }}
    >
      <Column fill accessible aria-live="polite" justify="center">
        <Text
          role="heading"
          weight={getHeadingWeight(givenName)}
          color="primaryText"
          align="center"
          numberOfLines={1}
          {...scaleText(48)}
        >
          {givenName}
        </Text>
        <Text weight="semiBold" align="center" {...scaleText(18)}>
          {t("kiosk.confirm.question")}
        </Text>
      </Column>
      <Touchable
        disabled={isBusy}
        onPress={onConfirm}
        style={[styles.confirm, { height: 72 * scale, borderRadius }]}
      >
        <Text weight="bold" color="onPrimary" align="center" {...scaleText(22)}>
          {t("kiosk.confirm.yes")}
        </Text>
      </Touchable>
      <Touchable
        disabled={isBusy}
        onPress={onCancel}
        style={[styles.cancel, { height: 52 * scale, borderRadius }]}
      >
        <Text weight="bold" color="primaryText" align="center" {...scaleText(17)}>
          {t("kiosk.confirm.no")}
        </Text>
      </Touchable>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  confirm: { backgroundColor: colors.primaryText },
  cancel: { ...DASHED_BORDER, borderColor: colors.primary },
}));
