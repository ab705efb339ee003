import { useTranslation } from "react-i18next";
import { ChipSelect } from "../../../components/ui/ChipSelect";
import {
  BOOK_FILTERS,
  filterBookRows,
  type BookFilter,
  type BookRow,
} from "../../../utils/attendance/book";

interface BookFiltersProps {
  rows: BookRow[];
  value: BookFilter;
  onChange: (filter: BookFilter) => void;
}

export function BookFilters({ rows, value, onChange }: BookFiltersProps) {
  const { t } = useTranslation();
  return (
    <ChipSelect
      layout="scroll"
      label={t("attendance.book.filterLabel")}
      options={BOOK_FILTERS.map((filter) => ({
        value: filter,
        label: t(`attendance.book.filter.${filter}`, {
          count: filterBookRows(rows, filter).length,
        }),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
