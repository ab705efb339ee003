import { useNavigation } from "@react-navigation/native";
import { AcademyCard } from "../../../components/academy/AcademyCard";
import { FavoriteButton } from "../../../components/favorites/FavoriteButton";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import type { Favorite } from "../../../utils/directory/favorites";

export function FavoriteItem({ favorite }: { favorite: Favorite }) {
  const navigation = useNavigation();
  const button = <FavoriteButton academy={favorite} />;
  if (favorite.card) return <AcademyCard showsProvince academy={favorite.card} action={button} />;

  return (
    <Card variant="list">
      <Row gap="sm">
        <Column fill>
          <ListRow
            leading={<IconTile icon="school" tone="neutral" />}
            title={favorite.name}
            hasChevron={false}
            onPress={() => navigation.navigate("AcademyDetail", { academyId: favorite.id })}
          />
        </Column>
        {button}
      </Row>
    </Card>
  );
}
