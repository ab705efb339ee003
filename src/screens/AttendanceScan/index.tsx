import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column, Row } from "../../components/ui/Flex";
import { IconButton } from "../../components/ui/IconButton";
import { COLORS_BY_SCHEME, RADIUS, SPACE } from "../../constants/theme";
import { createStylesHook } from "../../hooks/createStylesHook";
import { CameraBackground } from "./components/CameraBackground";
import { ScanPanelContent } from "./components/ScanPanelContent";
import { Viewfinder } from "./components/Viewfinder";
import { useEntranceScan } from "./useEntranceScan";

export function AttendanceScanScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { state, hasCameraPermission, submitPayload, resetScan, reportCameraFailure } =
    useEntranceScan();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isCameraOn = hasCameraPermission && ["scanning", "checking"].includes(state.status);

  return (
    <Column fill style={[styles.screen, { paddingTop: insets.top }]}>
      <CameraBackground
        isOn={isCameraOn}
        isTorchOn={isTorchOn}
        onScan={submitPayload}
        onError={reportCameraFailure}
      />
      <Row justify="space-between" style={styles.header}>
        <IconButton
          variant="round"
          icon="close"
          label={t("common.close")}
          onPress={() => navigation.goBack()}
        />
        {isCameraOn && (
          <IconButton
            variant="round"
            icon={isTorchOn ? "flashlight" : "flashlight-outline"}
            color={isTorchOn ? "accentText" : "text"}
            label={t(isTorchOn ? "attendance.scan.torchOff" : "attendance.scan.torchOn")}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </Row>
      <Viewfinder />
      <ScrollView
        aria-live="polite"
        bounces={false}
        style={styles.panel}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <ScanPanelContent state={state} onRetry={resetScan} onClose={() => navigation.goBack()} />
      </ScrollView>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { backgroundColor: COLORS_BY_SCHEME.dark.background },
  header: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  panel: {
    flexGrow: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));
