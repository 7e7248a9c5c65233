import { View } from 'react-native';
import { makeStyles } from '../../../providers/theme/makeStyles';
import { Note } from '../Note';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { Legend, type Series } from './Legend';

type Bar = {
  key: string;
  label: string;
  figure: string;
  note?: string;
  /** One for each series. */ values: number[];
};

const lengthOf = ({ values }: Bar) => values.reduce((sum, value) => sum + Math.max(0, value), 0);

/** Named amounts, each with its figure in words, so the bars are only for the eye. */
export function BarList({ bars, series }: { bars: Bar[]; series: Series[] }) {
  const fullValue = Math.max(1, ...bars.map(lengthOf));
  const styles = useStyles();
  return (
    <Stack>
      <Stack role="list">
        {bars.map(({ key, label, figure, note, values }) => (
          <Stack key={key} role="listitem" gap="xs">
            <Row wrap justify="between" style={styles.words}>
              <Text>{label}</Text>
              <Text variant="strong">{figure}</Text>
            </Row>
            <View aria-hidden style={styles.track}>
              {values.map((value, index) => (
                <View
                  key={index}
                  style={{
                    width: `${(100 * Math.max(0, value)) / fullValue}%`,
                    backgroundColor: series[index]?.color,
                  }}
                />
              ))}
            </View>
            <Note>{note}</Note>
          </Stack>
        ))}
      </Stack>
      <Legend series={series} />
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  words: { rowGap: 0 },
  track: {
    flexDirection: 'row',
    gap: 1,
    height: 10,
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
}));
