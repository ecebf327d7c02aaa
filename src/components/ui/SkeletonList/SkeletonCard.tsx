import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "../Card";

import { useStyles } from "./styles";

const MAX_ROW_HEIGHT = 100;

/** A picture with two lines of text: beside it in a row, or else below it. */
export function SkeletonCard({ height }: { height: number }): ReactNode {
  const styles = useStyles();
  const isRow = height <= MAX_ROW_HEIGHT;

  return (
    <Card style={[styles.card, isRow && styles.row, { height }]}>
      <View style={[styles.block, isRow ? styles.thumbnail : styles.fill]} />
      <View style={[styles.lines, isRow && styles.fill]}>
        <View style={[styles.block, styles.title]} />
        <View style={[styles.block, styles.subtitle]} />
      </View>
    </Card>
  );
}
