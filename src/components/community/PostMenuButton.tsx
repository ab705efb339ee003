import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import type { Post } from "../../types/community";
import { IconButton } from "../ui/IconButton";
import { formatAuthorName } from "./postText";

export interface PostProps<Item = Post> {
  post: Item;
  onOpenMenu: (post: Post) => void;
}

export function PostMenuButton({ post, onOpenMenu }: PostProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.button}>
      <IconButton
        icon="ellipsis-horizontal"
        color="textMuted"
        label={t("community.menu.label", { name: formatAuthorName(post) })}
        onPress={() => onOpenMenu(post)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: -SPACE.sm, marginRight: -SPACE.md } });
