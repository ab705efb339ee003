import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { Avatar } from "../../../components/ui/Avatar";
import { Card } from "../../../components/ui/Card";
import { Column, Row } from "../../../components/ui/Flex";
import { Icon } from "../../../components/ui/Icon";
import { IconTile } from "../../../components/ui/IconTile";
import { Tag } from "../../../components/ui/Tag";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { ROLE_TILES } from "../../../constants/account";
import { useProfile } from "../../../hooks/api/useProfile";

const AVATAR_SIZE = 60;

/** Opens My Info even without a loaded profile, because signing out must work offline. */
export function ProfileCard({ userRole }: { userRole: Schemas["Role"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const displayName = useProfile().data?.displayName;

  return (
    <Touchable onPress={() => navigation.navigate("MyInfo")}>
      <Card variant="hero">
        <Row gap="md">
          {displayName ? (
            <Avatar name={displayName} size={AVATAR_SIZE} />
          ) : (
            <IconTile {...ROLE_TILES[userRole]} size={AVATAR_SIZE} />
          )}
          <Column fill gap="xs">
            <Text variant="title" numberOfLines={2}>
              {displayName ?? t("account.account")}
            </Text>
            <Row wrap gap="sm">
              <Tag tone={ROLE_TILES[userRole].tone} label={t(`domain.role.${userRole}`)} />
              <Text variant="secondary" color="textMuted">
                {t("account.title")}
              </Text>
            </Row>
          </Column>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Row>
      </Card>
    </Touchable>
  );
}
