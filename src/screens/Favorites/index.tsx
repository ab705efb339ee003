import { useTranslation } from "react-i18next";
import { AcademyCardShapes } from "../../components/academy/AcademyCardShapes";
import { RefusedEdits } from "../../components/edits/RefusedEdits";
import { QueryFallback } from "../../components/layout/QueryFallback";
import { StackScreen } from "../../components/layout/StackScreen";
import { StaleDataBanner } from "../../components/layout/StaleDataBanner";
import { VirtualList } from "../../components/layout/VirtualList";
import { EmptyState } from "../../components/ui/EmptyState";
import { Footnote } from "../../components/ui/Footnote";
import { useFavorites } from "../../hooks/api/useFavorites";
import type { ScreenProps } from "../../types/navigation";
import { FAVORITE_OPERATION_IDS } from "../../utils/directory/favorites";
import { FavoriteItem } from "./components/FavoriteItem";

export function FavoritesScreen({ navigation }: ScreenProps<"Favorites">) {
  const { t } = useTranslation();
  const { query, favorites } = useFavorites();

  return (
    <StackScreen title={t("favorites.title")}>
      <VirtualList
        items={favorites}
        renderItem={(favorite) => <FavoriteItem favorite={favorite} />}
        header={
          <>
            {query.data && <StaleDataBanner query={query} />}
            <RefusedEdits operationIds={FAVORITE_OPERATION_IDS} />
            {favorites.length > 0 && (
              <Footnote icon="notifications-outline">{t("favorites.hint")}</Footnote>
            )}
          </>
        }
        emptyState={
          query.data ? (
            <EmptyState
              title={t("favorites.emptyTitle")}
              message={t("favorites.emptyMessage")}
              action={{
                icon: "search",
                label: t("favorites.search"),
                onPress: () => navigation.popTo("Tabs", { screen: "Search" }),
              }}
            />
          ) : (
            <QueryFallback query={query} skeleton={<AcademyCardShapes />} />
          )
        }
        onRefresh={query.refetch}
      />
    </StackScreen>
  );
}
