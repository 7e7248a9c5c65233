import { makeStyles } from '../../providers/theme/makeStyles';
import { Box } from './base/Box';

export function Divider() {
  return <Box style={useStyles().line} />;
}

const useStyles = makeStyles((colors) => ({ line: { height: 1, backgroundColor: colors.divider } }));
