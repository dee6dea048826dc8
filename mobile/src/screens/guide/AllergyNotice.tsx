import { Notice } from "../../components/Notice";
import { isGuideClosed } from "../../domain/guides";
import type { Hire } from "../../domain/hires";
import { useMe } from "../../store/hooks";
import { useAllergySummary } from "./useAllergySummary";

export function AllergyNotice({ hire }: { hire: Hire }) {
  const { role } = useMe();
  const summary = useAllergySummary(hire.id);
  if (summary === undefined || isGuideClosed(hire, role)) return null;
  return <Notice tone="neutral" icon="medkit-outline" message={summary} />;
}
