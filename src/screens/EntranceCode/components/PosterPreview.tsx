import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { QrCode } from "../../../components/codes/QrCode";
import { Card } from "../../../components/ui/Card";
import { DisplayHeading } from "../../../components/ui/DisplayHeading";
import { Column } from "../../../components/ui/Flex";
import { Mascot } from "../../../components/ui/Mascot";
import { Text } from "../../../components/ui/Text";
import { DASHED_BORDER, RADIUS, SPACE } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";
import type { Poster } from "../../../utils/attendance/createPosterPdf";
import { formatInstant } from "../../../utils/dates";

export function PosterPreview({ poster }: { poster: Poster }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card variant="hero" gap="md" align="center">
      <Mascot size={80} />
      <Column style={styles.header}>
        <DisplayHeading align="center">{t("entrance.poster.headline")}</DisplayHeading>
        <Text variant="heading" color="primaryText" align="center">
          {poster.academyName}
        </Text>
      </Column>
      <View style={styles.frame}>
        <View accessible role="img" aria-label={t("entrance.title")} style={styles.code}>
          <QrCode value={poster.payload} size={216} />
        </View>
      </View>
      <Text variant="caption" color="textMuted" align="center">
        {t("entrance.issuedAt", { date: formatInstant(poster.issuedAt, "fullDate") })}
      </Text>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { alignSelf: "stretch" },
  frame: {
    ...DASHED_BORDER,
    padding: SPACE.sm,
    borderRadius: RADIUS.hero,
    borderColor: colors.primary,
  },
  code: { borderRadius: RADIUS.input, overflow: "hidden" },
}));
