import { useTranslation } from "react-i18next";
import { Card } from "../../../components/ui/Card";
import { IconTile } from "../../../components/ui/IconTile";
import { ListRow } from "../../../components/ui/ListRow";
import { Section } from "../../../components/ui/Section";
import { useTasks } from "../tasks/useTasks";

export function TaskList() {
  const { t } = useTranslation();
  const tasks = useTasks();
  if (tasks.length === 0) return null;

  return (
    <Section title={t("myAcademy.tasks")}>
      <Card variant="list">
        {tasks.map(({ icon, tone, ...task }) => (
          <ListRow key={task.title} leading={<IconTile icon={icon} tone={tone} />} {...task} />
        ))}
      </Card>
    </Section>
  );
}
