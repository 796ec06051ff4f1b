import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/spacing';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
