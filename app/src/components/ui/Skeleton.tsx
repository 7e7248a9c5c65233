import { View } from 'react-native';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { makeStyles } from '../../providers/theme/makeStyles';
import { space } from '../../providers/theme/tokens';
import { Card } from './Card';

/** The shape of what is loading. */
export function Skeleton({ rows = 3, testID }: { rows?: number; testID?: string }) {
  const t = useCommonText();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} testID={testID} style={styles.list}>
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index} gap="md" style={{ opacity: 1 - index / (rows + 1) }}>
          <View style={[styles.line, { width: '55%' }]} />
          <View style={[styles.line, { width: '80%', height: 10 }]} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  list: { gap: space.md },
  line: { height: 14, borderRadius: 7, backgroundColor: colors.sunken },
}));
