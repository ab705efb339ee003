import { useTranslation } from "react-i18next";
import { ChipSelect } from "../../../components/ui/ChipSelect";
import { Column } from "../../../components/ui/Flex";
import { useUnreadInboxCounts, type InboxFilter } from "../../../hooks/api/useInbox";

const KINDS = ["notice", "grade", "report"] as const;

interface InboxFiltersProps {
  householdChildren: { id: string; name: string }[];
  filter: InboxFilter;
  onChange: (filter: InboxFilter) => void;
}

export function InboxFilters({ householdChildren, filter, onChange }: InboxFiltersProps) {
  const { t } = useTranslation();
  const unreadCounts = useUnreadInboxCounts();
  const childOptions = householdChildren.map(({ id, name }) => {
    const unreadCount = unreadCounts.find(({ childId }) => childId === id)?.unreadCount;
    return {
      value: id,
      label: unreadCount ? t("inbox.childWithUnread", { name, unreadCount }) : name,
    };
  });
  const kindOptions = KINDS.map((kind) => ({ value: kind, label: t(`inbox.kind.${kind}`) }));

  return (
    <Column gap="sm">
      {childOptions.length > 1 && (
        <ChipSelect
          label={t("inbox.childFilter")}
          layout="scroll"
          options={[{ value: undefined, label: t("inbox.allChildren") }, ...childOptions]}
          value={filter.childId}
          onChange={(childId) => onChange({ ...filter, childId })}
        />
      )}
      <ChipSelect
        label={t("inbox.kindFilter")}
        layout="scroll"
        options={[{ value: undefined, label: t("inbox.kind.all") }, ...kindOptions]}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
    </Column>
  );
}
