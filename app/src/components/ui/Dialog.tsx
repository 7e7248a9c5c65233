import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { useHeldRoute } from '../../providers/navigation/RouteHolder';
import { InViewContext } from '../../providers/navigation/useIsInView';
import { makeStyles } from '../../providers/theme/makeStyles';
import { space } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import { InButtonRowContext } from './Button';
import { ChangeChecksContext, useDiscardQuestion } from './form/unsavedChanges';
import { IconButton } from './IconButton';
import { AboveKeyboard } from './AboveKeyboard';
import { isStrayTap } from './isStrayTap';
import { InListGroupContext } from './ListGroup';
import { QuestionBody } from './QuestionBody';
import { Scroll } from './Scroll';
import { Stack } from './Stack';
import { Text } from './Text';
import { ToastLayer } from './ToastLayer';
import { useFocusReturn } from './useFocusReturn';
import { useTitleFocus } from './useTitleFocus';
import { useTurnToPresent } from './useTurnToPresent';

type Props = {
  title: string;
  onClose: () => void;
  /** A tap outside closes it. Leave this off where there is typing to do. */
  dismissable?: boolean;
  children: ReactNode;
};

const sheetBelowWidth = 600;
// Without this list, opening a dialog forces an iPhone into portrait.
const orientations: ('portrait' | 'landscape')[] = ['portrait', 'landscape'];
// On the web, Tab wraps round to the first or last thing that can take the focus at all, even with an index of -1.
// Were that the backdrop or the scrolling box, Shift+Tab would never get past it.
// Chromium still lets the box take it while it overflows.
const unfocusable: object = Platform.OS === 'web' ? { tabIndex: null } : {};

function DialogTitle({ title }: { title: string }) {
  return (
    <Text live variant="heading" style={useStyles().title} {...useTitleFocus({ isEager: true })}>
      {title}
    </Text>
  );
}

/** Render it only while it is open. It is a sheet on a phone and a box in a wide window. */
export function Dialog({ title, onClose, dismissable, children }: Props) {
  const t = useCommonText();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSheet = useLayout().width < sheetBelowWidth;
  const isTurn = useTurnToPresent();
  const [changeChecks] = useState(() => new Set<() => boolean>());
  // Asked in place: iOS leaves a dialog on screen if it closes together with another above it.
  const [isAsking, setIsAsking] = useState(false);
  const question = useDiscardQuestion();

  const askOrClose = () => {
    if (![...changeChecks].some((hasChanges) => hasChanges())) return onClose();
    setIsAsking(true);
  };
  // A browser's Back or a tapped notification may show something else, which this dialog must not stay over.
  const comeBack = useHeldRoute(askOrClose);
  const keepEditing = () => {
    setIsAsking(false);
    comeBack();
  };
  const requestClose = isAsking ? keepEditing : askOrClose;

  useFocusReturn(true);
  useFocusReturn(isAsking);
  useEffect(() => {
    if (isAsking) Keyboard.dismiss();
  }, [isAsking]);

  return (
    <Modal
      visible={isTurn}
      supportedOrientations={orientations}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={requestClose}
      aria-label={title}
    >
      <AboveKeyboard>
        <View
          style={[
            styles.scrim,
            isSheet ? styles.bottom : styles.high,
            { paddingTop: insets.top + (isSheet ? space.xl : 2 * space.xxl) },
          ]}
        >
          {dismissable && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              {...unfocusable}
              onPress={(event) => isStrayTap(event) || requestClose()}
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={[styles.panel, isSheet ? { paddingBottom: insets.bottom } : styles.box]}>
            <Scroll {...unfocusable} contentContainerStyle={[styles.content, !isSheet && styles.roomy]}>
              <View style={styles.header}>
                {/* It is in view even when its screen has been left. */}
                <InViewContext value>
                  <DialogTitle key={String(isAsking)} title={isAsking ? question.title : title} />
                </InViewContext>
                <IconButton icon={X} label={t('close')} tone="muted" onPress={requestClose} />
              </View>
              <InListGroupContext value={false}>
                <InButtonRowContext value={false}>
                  <ChangeChecksContext value={changeChecks}>
                    <Stack style={isAsking && styles.hidden}>{children}</Stack>
                  </ChangeChecksContext>
                  {isAsking && (
                    <QuestionBody
                      question={question}
                      onAnswer={(isYes) => (isYes ? onClose() : keepEditing())}
                    />
                  )}
                </InButtonRowContext>
              </InListGroupContext>
            </Scroll>
          </View>
        </View>
      </AboveKeyboard>
      <ToastLayer over="dialog" />
    </Modal>
  );
}

const corner = 22;

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim, alignItems: 'center' },
  hidden: { display: 'none' },
  bottom: { justifyContent: 'flex-end' },
  // Not centred, so that a box that grows does not move its controls from under the pointer.
  high: { padding: space.xl },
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
