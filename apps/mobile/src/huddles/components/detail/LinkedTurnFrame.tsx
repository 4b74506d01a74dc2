import { Card, space } from '@quintet/design';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** Outlines a TurnRow without moving it sideways. */
export function LinkedTurnFrame({ children }: { children: ReactNode }) {
  return (
    <Card testID="linked-turn" isHighlighted style={styles.frame}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginTop: space.sm,
    marginHorizontal: -space.sm - 1,
    paddingHorizontal: space.sm,
    paddingTop: 0,
  },
});
