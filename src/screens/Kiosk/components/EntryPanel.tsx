import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "../../../components/ui/Flex";
import { SPACE } from "../../../constants/theme";
import { useIsOnline } from "../../../hooks/device/useIsOnline";
import { useDeviceServices } from "../../../services/DeviceServices";
import type { KioskSession } from "../../../state/session";
import { describeInterruption } from "../messages";
import { useKioskEntry } from "../useKioskEntry";
import { useKioskLayout } from "../useKioskLayout";
import { DigitBoxes } from "./DigitBoxes";
import { Keypad } from "./Keypad";
import { KioskHeader } from "./KioskHeader";
import { MessageArea } from "./MessageArea";
import { NameConfirmation } from "./NameConfirmation";

export function EntryPanel({ kiosk }: { kiosk: KioskSession }) {
  const { keepAwake } = useDeviceServices();
  const { isLandscape, scale } = useKioskLayout();
  const entry = useKioskEntry(kiosk);
  const interruption = describeInterruption(useIsOnline(), entry.pauseSeconds);
  useEffect(() => keepAwake.activate(), [keepAwake]);

  const Container = isLandscape ? Row : Column;
  const halfStyle = [
    isLandscape ? styles.landscapeHalf : styles.portraitHalf,
    { maxWidth: 400 * scale },
  ];
  return (
    <Container
      fill
      align="center"
      justify="center"
      style={{
        columnGap: SPACE.xxl * scale,
        rowGap: SPACE.md * scale,
        paddingHorizontal: SPACE.xxl * scale,
      }}
    >
      <Column style={[halfStyle, { gap: SPACE.md * scale }]}>
        <KioskHeader kiosk={kiosk} />
        <DigitBoxes digits={entry.digits} />
        <MessageArea message={interruption ?? entry.message} isBusy={entry.isBusy} />
      </Column>
      <Column style={[halfStyle, { height: 366 * scale }]}>
        {entry.givenName === null ? (
          <Keypad
            isDisabled={interruption !== null}
            onDigit={entry.addDigit}
            onDelete={entry.deleteDigit}
          />
        ) : (
          <NameConfirmation
            givenName={entry.givenName}
            isBusy={entry.isBusy}
            onConfirm={entry.confirmName}
            onCancel={entry.cancelEntry}
          />
        )}
      </Column>
    </Container>
  );
}

const styles = StyleSheet.create({ portraitHalf: { width: "100%" }, landscapeHalf: { flex: 1 } });
