import { getUsableData } from "../../../cache/getUsableData";
import { TrendCard } from "../../../components/grades/TrendCard";
import { useRecentScores } from "../../../hooks/api/useGrades";
import { listScoreTrends } from "../../../utils/grades/scores";

export function ChildTrends({ child }: { child: { id: string; name: string } }) {
  const grades = getUsableData(useRecentScores(child.id))?.items ?? [];
  return listScoreTrends(grades).map((trend) => (
    <TrendCard
      key={trend.latest.id}
      trend={trend}
      caption={`${child.name} · ${trend.latest.academyName}`}
    />
  ));
}
