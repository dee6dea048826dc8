import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, View } from "react-native";

import { contentColumn, radii, spacing } from "../theme/spacing";
import { useTheme } from "../theme/useTheme";
import { ListGroup } from "./List";
import { Column, Row } from "./Stack";

export function SkeletonBlock({
  width = "100%",
  height = 14,
  radius = radii.sm,
}: {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
}) {
  return (
    <View
      style={{ width, height, borderRadius: radius, backgroundColor: useTheme().colors.skeleton }}
    />
  );
}

/** Wraps the blocks of a screen that is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Column
      role="progressbar"
      aria-label={t("common.loading")}
      gap="md"
      isFlexible
      style={[contentColumn, { paddingHorizontal: spacing.lg, overflow: "hidden" }]}
    >
      {children}
    </Column>
  );
}

/** Rows with an avatar and two lines, the shape of most lists. They share a surface unless `isFlat`. */
export function ListSkeleton({ rowCount = 6, isFlat }: { rowCount?: number; isFlat?: boolean }) {
  const rows = Array.from({ length: rowCount }, (_, index) => (
    <Row
      key={index}
      gap="md"
      style={{ paddingVertical: spacing.md, opacity: 1 - index / (rowCount + 2) }}
    >
      <SkeletonBlock width={48} height={48} radius={radii.pill} />
      <Column gap="md" isFlexible>
        <SkeletonBlock width="40%" />
        <SkeletonBlock width={index % 2 === 0 ? "85%" : "65%"} height={12} />
      </Column>
    </Row>
  ));
  return <Skeleton>{isFlat ? <Column>{rows}</Column> : <ListGroup>{rows}</ListGroup>}</Skeleton>;
}
