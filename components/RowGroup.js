import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { spacing } from '../styles';
import Card from './Card';

/** One card that holds several rows, with a divider between them. */
export default function RowGroup({ children, style }) {
  return (
    <Card padded={false} style={[styles.group, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: spacing.lg },
});
