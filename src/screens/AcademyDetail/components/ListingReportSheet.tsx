import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fieldLimits } from "../../../api/fieldLimits";
import type { Schemas } from "../../../api/types";
import { ChipField } from "../../../components/forms/ChipField";
import { FormField } from "../../../components/forms/FormField";
import { TextField } from "../../../components/forms/TextField";
import { Sheet, type SheetProps } from "../../../components/overlays/Sheet";
import { Banner } from "../../../components/ui/Banner";
import { Button } from "../../../components/ui/Button";
import { Footnote } from "../../../components/ui/Footnote";
import { useReportListing } from "../../../hooks/api/useListingReports";
import { useIsOnline } from "../../../hooks/device/useIsOnline";
import { showSuccessToast } from "../../../state/toast";

type Topic = Schemas["ListingReportTopic"];

const OPEN_LISTING_TOPICS: Topic[] = ["closed", "moved", "phone", "fee", "subject", "other"];
const CLOSED_LISTING_TOPICS: Topic[] = ["stillOpen", "moved", "other"];

interface ReportValues {
  topic: Topic | null;
  details: string;
}

interface ListingReportSheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  academy: Schemas["Academy"];
}

export function ListingReportSheet({ academy, isOpen, onClose }: ListingReportSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const reportListing = useReportListing(academy.id);
  const { control, formState, handleSubmit, reset } = useForm<ReportValues>({
    defaultValues: { topic: null, details: "" },
  });
  const selectedTopic = useWatch({ control, name: "topic" });
  const topics = academy.status === "closed" ? CLOSED_LISTING_TOPICS : OPEN_LISTING_TOPICS;
  const options = topics.map((value) => ({ value, label: t(`listingReports.topics.${value}`) }));
  const areDetailsRequired = selectedTopic === "other";

  function closeSheet() {
    reset();
    onClose();
  }

  async function sendReport({ topic, details }: ReportValues) {
    if (!topic) return;
    await reportListing.mutateAsync({ topic, details });
    closeSheet();
    showSuccessToast(t("listingReports.sent"));
  }

  return (
    <Sheet
      title={t("listingReports.title")}
      isOpen={isOpen}
      isDirty={formState.dirtyFields.details === true}
      onClose={closeSheet}
      footer={
        <Button
          label={t("listingReports.submit")}
          disabled={!isOnline}
          onPress={handleSubmit(sendReport)}
        />
      }
    >
      {!isOnline && <Banner icon="cloud-offline-outline" message={t("listingReports.offline")} />}
      <FormField control={control} name="topic" isRequired>
        {({ value, onChange, error }) => (
          <ChipField
            label={t("listingReports.topic")}
            options={options}
            value={value}
            error={error && t("listingReports.topicRequired")}
            onChange={onChange}
          />
        )}
      </FormField>
      <FormField control={control} name="details" isRequired={areDetailsRequired}>
        {(inputProps) => (
          <TextField
            multiline
            label={t(
              areDetailsRequired ? "listingReports.details" : "listingReports.optionalDetails",
            )}
            placeholder={t(`listingReports.examples.${selectedTopic ?? "other"}`)}
            maxLength={fieldLimits.reportListing.details}
            {...inputProps}
          />
        )}
      </FormField>
      <Footnote>
        {t(academy.isVerified ? "listingReports.ownerNote" : "listingReports.operatorNote")}
      </Footnote>
    </Sheet>
  );
}
