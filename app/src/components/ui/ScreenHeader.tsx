import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { space, touchTarget } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import { Icon } from './Icon';
import { Row } from './Row';
import { ScreenContext } from './ScreenContext';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTitleFocus } from './useTitleFocus';

export type HeaderProps = {
  title: string;
  subtitle?: string;
  /** A chip or buttons beside the title. */
  accessory?: ReactNode;
};

export function BackLink({ onPress }: { onPress: () => void }) {
  const t = useCommonText();
  return (
    <Touchable onPress={onPress} style={styles.back}>
      <Icon icon={ChevronLeft} tone="primary" size={22} />
      <Text variant="strong" tone="primary">
        {t('back')}
      </Text>
    </Touchable>
  );
}

export function ScreenHeader({ title, subtitle, accessory }: HeaderProps) {
  const { notice, pane } = use(ScreenContext);
  const { isWide } = useLayout();
  const titleFocus = useTitleFocus({ isEager: pane === 'detail' });
  return (
    <>
      {notice}
      <View style={[styles.header, isWide && Boolean(accessory) && styles.roomy]}>
        <Row wrap justify="between" gap="sm" style={isWide && styles.spacedLines}>
          <Text variant="title" {...titleFocus} {...(pane === 'detail' && { 'aria-level': 2 })}>
            {title}
          </Text>
          {accessory ? (
            <View style={[styles.accessory, isWide && styles.overhanging]}>{accessory}</View>
          ) : null}
        </Row>
        {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingBottom: space.xs },
  roomy: { gap: space.sm },
  accessory: { maxWidth: '100%' },
  // Titles side by side stay level, whether or not a button stands beside them.
  overhanging: { marginVertical: -space.sm },
  spacedLines: { rowGap: space.lg },
  back: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: touchTarget,
    marginLeft: -6,
    paddingRight: space.lg,
  },
});
