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
  const footer = (
    <Row gap="sm" style={styles.footer}>
      {noteText !== undefined && <Icon name="create-outline" size={17} color="textMuted" />}
      <Column fill>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {noteText ?? card?.price?.course.name ?? card?.road}
        </Text>
      </Column>
      <FavoriteButton academy={favorite} priceSelection={priceSelection} />
    </Row>
  );

  if (!card) {
    return (
      <Card variant="list">
        <ListRow
          leading={<IconTile icon="school" tone="neutral" size={40} />}
          title={favorite.name}
          onPress={() => navigation.navigate("AcademyDetail", { academyId, priceSelection })}
        />
        {footer}
      </Card>
    );
  }

  return (
    <AcademyCard
      academy={card}
      priceSelection={priceSelection}
      firstAreaLevel="sigungu"
      showsRoad={showsRoad}
      footer={footer}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: { paddingVertical: SPACE.xs, borderTopWidth: 1, borderTopColor: colors.neutralSoft },
}));
