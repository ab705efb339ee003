import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { useColors } from "../../hooks/useColors";
import { TextButton } from "../ui/TextButton";

/** The end of a list that has a next page: a spinner, or the button that loads the page. */
export function NextPageStatus({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (query.isFetching) {
    return (
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <TextButton
      label={t(query.isError ? "common.tryAgain" : "common.showMore")}
      onPress={query.fetchNextPage}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: SPACE.md } });
