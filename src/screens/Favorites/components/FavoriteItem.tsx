import { useNavigation } from "@react-navigation/native";
import { AcademyCard } from "../../../components/academy/AcademyCard";
import { FavoriteButton } from "../../../components/favorites/FavoriteButton";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Icon } from "../../../components/ui/Icon";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Text } from "../../../components/ui/Text";
import { SPACE } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/createStylesHook";
import type { Favorite } from "../../../utils/directory/favorites";

interface FavoriteItemProps {
  favorite: Favorite;
  noteText: string | undefined;
  showsRoad: boolean;
}

export function FavoriteItem({ favorite, noteText, showsRoad }: FavoriteItemProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { id: academyId, card, priceSelection } = favorite;
  const button = <FavoriteButton academy={favorite} priceSelection={priceSelection} />;

  if (!card) {
    return (
      <Card variant="list">
        <Row gap="sm">
          <Column fill>
            <ListRow
              leading={<IconTile icon="school" tone="neutral" />}
              title={favorite.name}
              hasChevron={false}
              onPress={() => navigation.navigate("AcademyDetail", { academyId, priceSelection })}
            />
          </Column>
          {button}
        </Row>
      </Card>
    );
  }

  return (
    <AcademyCard
      academy={card}
      priceSelection={priceSelection}
      firstAreaLevel="sido"
      showsRoad={showsRoad}
      footer={
        <Row gap="sm" style={styles.footer}>
          {noteText !== undefined && <Icon name="create-outline" size={17} color="textMuted" />}
          <Column fill>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {noteText ?? card.price?.course.name ?? card.road}
            </Text>
          </Column>
          {button}
        </Row>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: { paddingVertical: SPACE.xs, borderTopWidth: 1, borderTopColor: colors.neutralSoft },
}));
