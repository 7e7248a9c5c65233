import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollViewInstance, type ScrollViewProps } from 'react-native';
import { space } from '../../providers/theme/tokens';
import { ScreenFrame, useScreenFrame, type FrameProps } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';
import { Scroll } from './Scroll';

type Props = FrameProps & {
  /** False where the content scrolls by itself or fills the screen. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollViewInstance>;
  onContentSizeChange?: ScrollViewProps['onContentSizeChange'];
  /** Drawn above the title. */
  hero?: ReactNode;
  children?: ReactNode;
};

export function Screen({ scroll = true, scrollRef, onContentSizeChange, hero, children, ...props }: Props) {
  const frame = useScreenFrame(props);
  const content = (
    <View style={[frame.column, styles.content, { paddingTop: frame.paddingTop }, !scroll && styles.filling]}>
      {frame.inline.backLink}
      {hero}
      <ScreenHeader {...props} />
      {children}
      {frame.inline.footer ? <View style={styles.inlineFooter}>{frame.inline.footer}</View> : null}
    </View>
  );
  return (
    <ScreenFrame frame={frame}>
      {scroll ? (
        <Scroll
          ref={scrollRef}
          onContentSizeChange={onContentSizeChange}
          contentContainerStyle={styles.page}
          refreshControl={frame.refreshControl}
        >
          {content}
        </Scroll>
      ) : (
        content
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.md, paddingBottom: space.xl },
  filling: { flex: 1, paddingBottom: space.lg },
  inlineFooter: { gap: space.sm, marginTop: space.sm },
});
