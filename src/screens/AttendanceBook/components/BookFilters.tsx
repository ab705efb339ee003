import { useTranslation } from "react-i18next";
import { ChipSelect } from "../../../components/ui/ChipSelect";
import { BOOK_FILTERS, type BookFilter } from "../../../utils/attendance/book";

interface BookFiltersProps {
  countEntries: (filter: BookFilter) => number;
  value: BookFilter;
  onChange: (filter: BookFilter) => void;
}

export function BookFilters({ countEntries, value, onChange }: BookFiltersProps) {
  const { t } = useTranslation();
  return (
    <ChipSelect
      layout="scroll"
      label={t("attendance.book.filterLabel")}
      options={BOOK_FILTERS.map((filter) => ({
        value: filter,
        label: t(`attendance.book.filter.${filter}`, {
          count: countEntries(filter),
        }),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
