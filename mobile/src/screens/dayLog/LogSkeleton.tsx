import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { Row } from "../../components/Stack";
import { radii, spacing } from "../../theme/spacing";

const TITLE_WIDTHS = [90, 150, 170, 110] as const;

export function LogSkeleton() {
  return (
    <Skeleton>
      {TITLE_WIDTHS.map((width) => (
        <Row key={width} style={{ paddingTop: spacing.sm }}>
          <SkeletonBlock width={42} height={14} />
          <SkeletonBlock width={34} height={34} radius={radii.md} />
          <SkeletonBlock width={width} height={16} />
        </Row>
      ))}
    </Skeleton>
  );
}
