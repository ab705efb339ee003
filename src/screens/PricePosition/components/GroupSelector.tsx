import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { listGradeBandOptions, listSubjectOptions } from "../../../components/forms/domainOptions";
import { ChipSelect } from "../../../components/ui/ChipSelect";
import { Column } from "../../../components/ui/Flex";
import { listPricedGradeBands, listPricedSubjects } from "../../../utils/listing/pricePosition";

interface GroupSelectorProps {
  groups: Schemas["PriceGroup"][];
  value: Schemas["PriceGroup"];
  onChange: (group: Schemas["PriceGroup"]) => void;
}

export function GroupSelector({ groups, value, onChange }: GroupSelectorProps) {
  const { t } = useTranslation();
  const subjects = listPricedSubjects(groups);
  const gradeBands = listPricedGradeBands(groups, value.subject);
  if (subjects.length <= 1 && gradeBands.length === 0) return null;

  return (
    <Column>
      {subjects.length > 1 && (
        <ChipSelect
          layout="scroll"
          label={t("pricePosition.subject")}
          options={listSubjectOptions(subjects)}
          value={value.subject}
          onChange={(subject) => onChange({ subject, gradeBand: value.gradeBand })}
        />
      )}
      {gradeBands.length > 0 && (
        <ChipSelect
          layout="scroll"
          label={t("pricePosition.gradeBand")}
          options={[
            { value: null, label: t("pricePosition.allGrades") },
            ...listGradeBandOptions(gradeBands),
          ]}
          value={value.gradeBand}
          onChange={(gradeBand) => onChange({ subject: value.subject, gradeBand })}
        />
      )}
    </Column>
  );
}
