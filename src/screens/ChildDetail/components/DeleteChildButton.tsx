import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Footnote } from "../../../components/ui/Footnote";
import { TextButton } from "../../../components/ui/TextButton";
import { confirmDeletion } from "../../../state/dialog";
import { enqueueEdit } from "../../../sync/editQueue";
import type { Child } from "../../../types/household";

export function DeleteChildButton({ child }: { child: Child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!child.isPrimaryGuardian) return <Footnote>{t("family.child.primaryGuardianOnly")}</Footnote>;

  async function deleteChild() {
    const isConfirmed = await confirmDeletion({
      title: t("family.child.deleteTitle", { name: child.name }),
      message: t("family.child.deleteMessage"),
    });
    if (!isConfirmed) return;
    navigation.goBack();
    enqueueEdit({
      operationId: "deleteChild",
      input: { path: { childId: child.id } },
      label: child.name,
    });
  }

  return (
    <TextButton
      icon="trash-outline"
      color="dangerText"
      label={t("family.child.delete")}
      onPress={deleteChild}
    />
  );
}
