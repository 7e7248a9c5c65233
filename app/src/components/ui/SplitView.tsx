import { use, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InViewContext } from '../../providers/navigation/useIsInView';
import { makeStyles } from '../../providers/theme/makeStyles';
import { useLayout } from '../../providers/theme/useLayout';
import { ChosenKeyContext } from './ChosenKeyContext';
import { lyingBehind } from './lyingBehind';
import { ScreenContext } from './ScreenContext';
import { useFocusReturn } from './useFocusReturn';
import { useSplit } from './useSplit';

type Props = {
  list: ReactNode;
  /** Keyed by the chosen row, which is marked and gets the focus back. Null while nothing is chosen. */
  detail: ReactElement | null;
  /** Fills the detail's side while nothing is chosen. */
  placeholder?: ReactNode;
  onClose: () => void;
  listWidth?: number;
};

/** Two Screens side by side in a wide window. In a narrow one the detail covers the list. */
export function SplitView({ list, detail, placeholder, onClose, listWidth = 380 }: Props) {
  const styles = useStyles();
  const { fontScale } = useLayout();
  const surroundings = use(ScreenContext);
  const isInView = use(InViewContext);
  const { isSplit } = useSplit(listWidth);
  const isCovered = !isSplit && Boolean(detail);
  useFocusReturn(detail?.key ?? false);
  const besideDetail = useMemo(() => ({ ...surroundings, pane: 'list' as const }), [surroundings]);
  return (
    <View style={styles.frame}>
      <View
        aria-hidden={isCovered}
        style={
          isSplit
            ? [styles.list, { width: listWidth * fontScale }]
            : [styles.filling, isCovered && lyingBehind]
        }
      >
        <InViewContext value={isInView && !isCovered}>
          <ScreenContext value={isSplit ? besideDetail : surroundings}>
            <ChosenKeyContext value={detail?.key ?? null}>{list}</ChosenKeyContext>
          </ScreenContext>
        </InViewContext>
      </View>
      {detail ? (
        <View style={isSplit ? styles.filling : StyleSheet.absoluteFill}>
          <ScreenContext value={isSplit ? { pane: 'detail' } : { onBack: onClose }}>{detail}</ScreenContext>
        </View>
      ) : (
        isSplit && <View style={[styles.filling, styles.centred]}>{placeholder}</View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  list: { borderRightWidth: 1, borderRightColor: colors.divider },
  filling: { flex: 1 },
  centred: { justifyContent: 'center' },
}));
