import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AcademyCardShapes } from "../../components/academy/AcademyCardShapes";
import { RefusedEdits } from "../../components/edits/RefusedEdits";
import { QueryFallback } from "../../components/layout/QueryFallback";
import { StackScreen } from "../../components/layout/StackScreen";
import { StaleDataBanner } from "../../components/layout/StaleDataBanner";
import { useScrollProps } from "../../components/layout/useScrollProps";
import { EmptyState } from "../../components/ui/EmptyState";
import { Column } from "../../components/ui/Flex";
import { Footnote } from "../../components/ui/Footnote";
import { useFavorites } from "../../hooks/useFavorites";
import type { ScreenProps } from "../../navigation/types";
import { FAVORITE_OPERATION_IDS } from "../../utils/favorites";
import { FavoriteItem } from "./components/FavoriteItem";

export function FavoritesScreen({ navigation }: ScreenProps<"Favorites">) {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("favorites.title")}>
      <FavoriteList onSearch={() => navigation.popTo("Tabs", { screen: "Search" })} />
    </StackScreen>
  );
}

function FavoriteList({ onSearch }: { onSearch: () => void }) {
  const { t } = useTranslation();
  const { query, favorites } = useFavorites();
  const scrollProps = useScrollProps(query.refetch);

  return (
    <FlashList
      data={favorites}
      keyExtractor={(favorite) => favorite.id}
      renderItem={({ item }) => <FavoriteItem favorite={item} />}
      ListHeaderComponent={
        <Column gap="md">
          {query.data && <StaleDataBanner query={query} />}
          <RefusedEdits operationIds={FAVORITE_OPERATION_IDS} />
          {favorites.length > 0 && (
            <Footnote icon="notifications-outline">{t("favorites.hint")}</Footnote>
          )}
          {/* Ends a non-empty header with the column's gap. */}
          <View />
        </Column>
      }
      ListEmptyComponent={
        query.data ? (
          <EmptyState
            title={t("favorites.emptyTitle")}
            message={t("favorites.emptyMessage")}
            action={{ icon: "search", label: t("favorites.search"), onPress: onSearch }}
          />
        ) : (
          <QueryFallback query={query} skeleton={<AcademyCardShapes />} />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      {...scrollProps}
    />
  );
}
