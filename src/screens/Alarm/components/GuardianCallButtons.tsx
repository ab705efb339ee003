import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EmergencyCallButton } from "../../../components/safety/EmergencyCallButton";
import { Row } from "../../../components/ui/Flex";
import { useGuardianContacts } from "../../../state/guardianContacts";

/** Two buttons in a row, so that every guardian fits on a small phone. */
export function GuardianCallButtons({ onCall }: { onCall: (phoneNumber: string) => unknown }) {
  const { t } = useTranslation();
  const guardians = useGuardianContacts().flatMap(({ phone, ...guardian }) =>
    phone === null ? [] : { ...guardian, phone },
  );
  if (guardians.length === 0) return null;

  return (
    <Row wrap gap="sm">
      {guardians.map(({ id, displayName, phone }) => {
        const callLabel = t("alarm.callGuardian", { name: displayName });
        return (
          <EmergencyCallButton
            key={id}
            label={guardians.length === 1 ? callLabel : displayName}
            aria-label={callLabel}
            onPress={() => onCall(phone)}
            style={styles.button}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: "40%" } });
