import { useCommonText } from '../../providers/language/translations/useCommonText';
import { makeStyles } from '../../providers/theme/makeStyles';
import { space } from '../../providers/theme/tokens';
import { Box } from './base/Box';
import { Card } from './Card';

/** The shape of what is loading. */
export function Skeleton({ rows = 3, testID }: { rows?: number; testID?: string }) {
  const t = useCommonText();
  const styles = useStyles();
  return (
    <Box accessible role="progressbar" aria-label={t('loading')} testID={testID} style={styles.list}>
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index} gap="md" style={{ opacity: 1 - index / (rows + 1) }}>
          <Box style={[styles.line, { width: '55%' }]} />
          <Box style={[styles.line, { width: '80%', height: 10 }]} />
        </Card>
      ))}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  list: { gap: space.md },
  line: { height: 14, borderRadius: 7, backgroundColor: colors.sunken },
}));
