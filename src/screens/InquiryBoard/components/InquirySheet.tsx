import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../../api/fieldLimits";
import type { Schemas } from "../../../api/types";
import { FormField } from "../../../components/forms/FormField";
import { TextField } from "../../../components/forms/TextField";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Button } from "../../../components/ui/Button";
import { Row } from "../../../components/ui/Flex";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { TextButton } from "../../../components/ui/TextButton";
import { useDeletePhoneInquiry, useUpdateInquiry } from "../../../hooks/api/useInquiries";
import { useDeviceServices } from "../../../services/DeviceServices";
import { confirmDeletion } from "../../../state/dialog";
import { showSuccessToast } from "../../../state/toast";
import { formatInstant } from "../../../utils/dates";
import { formatSenderName } from "../../../utils/inquiries";
import { formatPhone } from "../../../utils/phone";

interface InquirySheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  inquiry: Schemas["Inquiry"];
}

export function InquirySheet({ inquiry, isOpen, onClose }: InquirySheetProps) {
  const { t } = useTranslation();
  const { systemApps } = useDeviceServices();
  const updateInquiry = useUpdateInquiry();
  const deletion = useDeletePhoneInquiry();
  const { phone, note } = inquiry;
  const { control, formState, getValues } = useForm({ defaultValues: { note } });

  function saveAndClose() {
    const editedNote = getValues("note").trim();
    if (editedNote !== note) updateInquiry(inquiry, { note: editedNote });
    onClose();
  }

  async function confirmAndDelete() {
    if (!(await confirmDeletion({ title: t("inquiries.byPhone.deleteTitle") }))) return;
    await deletion.mutateAsync(inquiry.id);
    onClose();
  }

  function archiveInquiry() {
    saveAndClose();
    updateInquiry(inquiry, { isArchived: true });
    showSuccessToast(t("inquiries.archive.archived"), {
      label: t("common.undo"),
      onPress: () => updateInquiry(inquiry, { isArchived: false }),
    });
  }

  return (
    <Sheet
      title={formatSenderName(inquiry)}
      isOpen={isOpen}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={
        <Row gap="sm" align="stretch">
          <Button
            variant="dashed"
            icon="archive-outline"
            label={t("inquiries.archive.action")}
            onPress={archiveInquiry}
          />
          <Button fill label={t("common.save")} onPress={saveAndClose} />
        </Row>
      }
    >
      {phone !== null && (
        <ListRow
          leading={<IconTile icon="call" tone="success" />}
          title={formatPhone(phone)}
          caption={t("inquiries.board.receivedAt", {
            time: formatInstant(inquiry.createdAt, "monthDayTime"),
          })}
          onPress={() => systemApps.openDialer(phone)}
        />
      )}
      <FormField control={control} name="note">
        {(field) => (
          <TextField
            multiline
            label={t("inquiries.note.label")}
            hint={t("inquiries.note.hint")}
            placeholder={t("inquiries.note.placeholder")}
            maxLength={fieldLimits.updateInquiry.note}
            {...field}
          />
        )}
      </FormField>
      {inquiry.source === "phone" && (
        <TextButton
          icon="trash-outline"
          color="dangerText"
          label={t("inquiries.byPhone.delete")}
          onPress={confirmAndDelete}
        />
      )}
    </Sheet>
  );
}
