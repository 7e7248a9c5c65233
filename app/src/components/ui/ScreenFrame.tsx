import { use, useEffect, useState, type ReactNode } from 'react';
import { Platform, RefreshControl, View, type ViewStyle } from 'react-native';
import { useIsInView } from '../../providers/navigation/useIsInView';
import { makeStyles } from '../../providers/theme/makeStyles';
import { contentWidths, space } from '../../providers/theme/tokens';
import { useColors } from '../../providers/theme/useColors';
import { useLayout } from '../../providers/theme/useLayout';
import { page } from '../../services/page';
import { ScreenContext } from './ScreenContext';
import { BackLink, type HeaderProps } from './ScreenHeader';
import { ToastLayer } from './ToastLayer';
import { useBackButton } from './useBackButton';

export type FrameProps = HeaderProps & {
  /** The main action. It stays in view, except at large text, where it scrolls with the page. */
  footer?: ReactNode;
  width?: keyof typeof contentWidths;
  onRefresh?: () => unknown;
  /** In place of going back a screen. */
  onBack?: () => void;
};

/** The measures and parts that Screen and ListScreen share. */
export function useScreenFrame({ title, footer, width = 'column', onRefresh, onBack }: FrameProps) {
  const surroundings = use(ScreenContext);
  const { isLargeText, isWide } = useLayout();
  const colors = useColors();
  const isInView = useIsInView();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    if (isInView && surroundings.pane !== 'detail') page.setTitle(title);
  }, [isInView, surroundings.pane, title]);

  const refresh = () => {
    setIsRefreshing(true);
    void Promise.resolve(onRefresh?.()).finally(() => setIsRefreshing(false));
  };

  const back = onBack ?? surroundings.onBack;
  useBackButton(isInView ? back : undefined);
  const column: ViewStyle = {
    width: '100%',
    maxWidth: contentWidths[width],
    alignSelf: 'center',
    paddingHorizontal: isWide ? space.xl : isLargeText ? space.md : space.lg,
  };
  const backLink = back && <BackLink onPress={back} />;
  return {
    column,
    paddingTop: isWide ? (back ? space.sm : space.xl) : back ? 0 : space.lg + space.xs,
    /** Pinned around the scrolling part. At large text they would leave it no room, so they join it. */
    pinned: isLargeText ? {} : { backLink, footer },
    inline: isLargeText ? { backLink, footer } : {},
    refreshControl:
      onRefresh && Platform.OS !== 'web' ? (
        <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={colors.primary} />
      ) : undefined,
  };
}

export function ScreenFrame({
  frame,
  children,
}: {
  frame: ReturnType<typeof useScreenFrame>;
  children: ReactNode;
}) {
  const styles = useStyles();
  const { isWide } = useLayout();
  const isInView = useIsInView();
  const { backLink, footer } = frame.pinned;
  return (
    <View style={styles.screen}>
      {backLink && <View style={[frame.column, isWide && styles.roomy]}>{backLink}</View>}
      {children}
      <View>{isInView && <ToastLayer over="screen" />}</View>
      {footer ? (
        <View style={styles.footer}>
          <View style={[frame.column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  roomy: { paddingTop: space.sm },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: { paddingVertical: space.md, gap: space.sm },
}));
