import { reloadAppAsync } from "expo";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { removeStoredQueries } from "../../cache/offlineCache";
import { ThemeSurface } from "../../components/layout/ThemeSurface";
import { EmptyState } from "../../components/ui/EmptyState";

async function restartApp(): Promise<void> {
  try {
    // A cached response that caused the error would cause it again. Queued edits are stored apart.
    await removeStoredQueries();
  } finally {
    await reloadAppAsync();
  }
}

/** Replaces the whole app after a render error or a failed start. */
export function RecoveryScreen() {
  const { t } = useTranslation();
  return (
    <ThemeSurface>
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            title={t("common.recoveryTitle")}
            message={t("common.recoveryMessage")}
            action={{
              label: t("common.restartApp"),
              icon: "refresh",
              variant: "filled",
              onPress: restartApp,
            }}
          />
        </ScrollView>
      </SafeAreaView>
    </ThemeSurface>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
