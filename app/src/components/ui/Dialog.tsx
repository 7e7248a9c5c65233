import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { makeStyles } from '../../providers/theme/makeStyles';
import { space } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import { InButtonRowContext } from './Button';
import { focusableScroll } from './focusableScroll';
import { IconButton } from './IconButton';
import { AboveKeyboard } from './AboveKeyboard';
import { InListGroupContext } from './ListGroup';
import { Text } from './Text';

type Props = {
  title: string;
  onClose: () => void;
  /** A tap outside closes it. Leave this off where that would lose typed text. */
  dismissable?: boolean;
  children: ReactNode;
};

const sheetBelowWidth = 600;

/** Render it only while it is open. It is a sheet on a phone and a box in a wide window. */
export function Dialog({ title, onClose, dismissable, children }: Props) {
  const t = useCommonText();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSheet = useLayout().width < sheetBelowWidth;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={onClose}
      aria-label={title}
    >
      <AboveKeyboard>
        <View
          style={[
            styles.scrim,
            isSheet ? styles.bottom : styles.centre,
            { paddingTop: insets.top + space.xl },
          ]}
        >
          {dismissable && (
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          )}
          <View style={[styles.panel, isSheet ? { paddingBottom: insets.bottom } : styles.box]}>
            <ScrollView
              contentContainerStyle={[styles.content, !isSheet && styles.roomy]}
              keyboardShouldPersistTaps="handled"
              {...focusableScroll}
            >
              <View style={styles.header}>
                <Text variant="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon={X} label={t('close')} tone="muted" onPress={onClose} />
              </View>
              <InListGroupContext value={false}>
                <InButtonRowContext value={false}>{children}</InButtonRowContext>
              </InListGroupContext>
            </ScrollView>
          </View>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}

const corner = 22;

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim, alignItems: 'center' },
  bottom: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center', padding: space.xl },
  panel: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.background,
    borderColor: colors.divider,
    borderTopWidth: 1,
    borderTopLeftRadius: corner,
    borderTopRightRadius: corner,
  },
  box: { maxWidth: 500, borderWidth: 1, borderRadius: corner },
  content: { padding: space.lg, paddingTop: space.sm, gap: space.md },
  roomy: { padding: space.xl, paddingTop: space.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -space.md, marginBottom: -space.sm },
  title: { flex: 1, paddingVertical: space.md },
}));
