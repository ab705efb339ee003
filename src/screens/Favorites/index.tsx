import { useTranslation } from "react-i18next";
import { AcademyCardShapes } from "../../components/academy/AcademyCardShapes";
import { RefusedEdits } from "../../components/edits/RefusedEdits";
import { QueryFallback } from "../../components/layout/QueryFallback";
import { StackScreen } from "../../components/layout/StackScreen";
import { StaleDataBanner } from "../../components/layout/StaleDataBanner";
import { VirtualList } from "../../components/layout/VirtualList";
import { EmptyState } from "../../components/ui/EmptyState";
import { Footnote } from "../../components/ui/Footnote";
import { useAcademyNotes } from "../../hooks/api/useAcademyNotes";
import { useFavorites } from "../../hooks/api/useFavorites";
import type { ScreenProps } from "../../types/navigation";
import { hasNamesake } from "../../utils/directory/academyText";
import { FAVORITE_OPERATION_IDS } from "../../utils/directory/favorites";
import { NOTE_OPERATION_IDS } from "../../utils/directory/notes";
import { FavoriteItem } from "./components/FavoriteItem";
import { NotedAcademies } from "./components/NotedAcademies";

export function FavoritesScreen({ navigation }: ScreenProps<"Favorites">) {
  const { t } = useTranslation();
  const { query, favorites } = useFavorites();
  const { query: noteQuery, notes, findNote } = useAcademyNotes();
  const otherNotes = notes.filter((note) => !favorites.some(({ id }) => id === note.academyId));

  return (
    <StackScreen title={t("favorites.title")}>
      <VirtualList
        items={favorites}
        renderItem={(favorite) => (
          <FavoriteItem
            favorite={favorite}
            noteText={findNote(favorite.id)?.text}
            showsRoad={hasNamesake(favorite, favorites)}
          />
        )}
        header={
          <>
            {query.data && <StaleDataBanner query={query} />}
            <RefusedEdits operationIds={[...FAVORITE_OPERATION_IDS, ...NOTE_OPERATION_IDS]} />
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
        footer={query.data ? <NotedAcademies notes={otherNotes} /> : null}
        onRefresh={() => Promise.all([query.refetch(), noteQuery.refetch()])}
      />
    </StackScreen>
  );
}
