import { type DimensionValue, View } from "react-native";

import { radii } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: keyof typeof radii };

/** One placeholder block. Compose blocks in the final layout, inside a `SkeletonGroup`. */
export function Skeleton({ width = "100%", height = 16, radius = "md" }: SkeletonProps) {
  const backgroundColor = useTheme().colors.skeleton;
  return <View style={{ width, height, borderRadius: radii[radius], backgroundColor }} />;
}
