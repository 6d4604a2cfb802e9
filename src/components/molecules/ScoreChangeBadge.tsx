import { formatDate } from '../../utils/format';
import { Badge } from '../atoms/Badge';

export function ScoreChangeBadge({ change, sinceTime }: { change: number; sinceTime: string }) {
  const date = formatDate(sinceTime);
  if (change === 0) {
    return <Badge label={`Same as ${date}`} tone="neutral" />;
  }
  return change > 0 ? (
    <Badge label={`Up ${change} since ${date}`} icon="trendUp" tone="accentLight" />
  ) : (
    <Badge label={`Down ${-change} since ${date}`} icon="trendDown" tone="neutral" />
  );
}
