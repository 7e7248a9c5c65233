import { StyleSheet, View } from 'react-native';
import { space } from '../../../providers/theme/tokens';
import { useLayout } from '../../../providers/theme/useLayout';
import { Note } from '../Note';
import type { Column } from './Columns';

const labelWidth = 64;

/** As many of the columns' labels as fit, evenly spaced. */
export function ColumnLabels({ columns, width }: { columns: Column[]; width: number }) {
  const { fontScale } = useLayout();
  const slot = width / columns.length;
  const perLabel = Math.max(1, Math.ceil((labelWidth * fontScale) / (slot || 1)));
  const labelled = columns.filter((_, index) => index % perLabel === 0 && index + perLabel <= columns.length);
  const place = {
    width: `${(100 * perLabel) / columns.length}%`,
    paddingLeft: perLabel === 1 ? 0 : slot * 0.15,
  } as const;
  return (
    <View style={styles.labels}>
      {labelled.map(({ key, label }) => (
        <Note key={key} align={perLabel === 1 ? 'center' : 'left'} style={place}>
          {label}
        </Note>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ labels: { flexDirection: 'row', marginTop: space.xs } });
