import { useTranslation } from "react-i18next";
import type { Schemas } from "../../../api/types";
import { ChipSelect } from "../../../components/ui/ChipSelect";
import { BOOK_FILTERS, filterBookEntries, type BookFilter } from "../../../utils/attendance/book";

interface BookFiltersProps {
  entries: Schemas["AttendanceBookEntry"][];
  value: BookFilter;
  onChange: (filter: BookFilter) => void;
}

export function BookFilters({ entries, value, onChange }: BookFiltersProps) {
  const { t } = useTranslation();
  return (
    <ChipSelect
      layout="scroll"
      label={t("attendance.book.filterLabel")}
      options={BOOK_FILTERS.map((filter) => ({
        value: filter,
        label: t(`attendance.book.filter.${filter}`, {
          count: filterBookEntries(entries, filter).length,
        }),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
