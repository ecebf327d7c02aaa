import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../AppText";
import { Card } from "../Card";
import { Icon, type IconName } from "../Icon";

import { useStyles } from "./styles";

interface FieldCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
}

/** Groups the related fields of a long form under a heading. */
export function FieldCard({
  icon,
  title,
  children,
}: FieldCardProps): ReactNode {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.iconTile}>
          <Icon name={icon} size={18} color="primary" />
        </View>
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
