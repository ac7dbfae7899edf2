import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, PanResponder, Platform, Pressable, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';
import { FormScroller } from './form-scroller';
import { IconButton } from './icon-button';
import { IsWindowShown } from './input';
import { Text } from './text';
import { ToastOutlet } from './toast';
import { useSheetPresence } from './use-sheet-presence';

const RISE = 48;
const DISMISS_DRAG = 80;
const MARGIN = 12;
/** With less than this above the keyboard, as on a phone held sideways, the title gives way to the text box. */
const LEAST_HEIGHT_FOR_TITLE = 240;

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays in view below the content, above the keyboard. */
  footer?: ReactNode;
  /** `form` scrolls with gutters, `menu` scrolls without, and `list` is a tall box for content that scrolls itself. */
  layout?: 'form' | 'menu' | 'list';
}

function useSlide(onClose: () => void) {
  const isStill = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(isStill ? 0 : RISE));
  const [settle] = useState(
    () => () =>
      Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start(),
  );
  useEffect(settle, [settle]);
  const drag = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(dy, 0)),
        onPanResponderRelease: (_, { dy }) => (dy > DISMISS_DRAG ? onClose() : settle()),
        onPanResponderTerminate: settle,
      }),
    [offset, onClose, settle],
  );
  return { offset, dragHandlers: drag.panHandlers };
}

function Panel({ title, onClose, children, footer, layout = 'form' }: Props) {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { offset, dragHandlers } = useSlide(onClose);
  const [isShown, setShown] = useState(false);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const hasTitle = useWindowDimensions().height - keyboardHeight >= LEAST_HEIGHT_FOR_TITLE || !keyboardHeight;

  const flexGrow = layout === 'list' ? 1 : 0;
  const paddingBottom = Math.max(bottom, MARGIN);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onShow={() => setShown(true)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={MARGIN - paddingBottom}
        style={{ flex: 1 }}
      >
        <View
          className="flex-1 justify-end bg-scrim"
          style={{ paddingTop: top + MARGIN, paddingLeft: left, paddingRight: right }}
        >
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          <Animated.View style={{ flexGrow, flexShrink: 1, transform: [{ translateY: offset }] }}>
            <View
              onAccessibilityEscape={onClose}
              className="w-full max-w-prose shrink self-center overflow-hidden rounded-t-sheet bg-surface"
              style={{ flexGrow, paddingBottom }}
            >
              <View {...dragHandlers}>
                <View className="mt-2 h-1 w-9 self-center rounded-full bg-line" />
                <View className={`flex-row items-center pl-4 pr-1.5 ${hasTitle ? '' : 'hidden'}`}>
                  <Text
                    role="heading"
                    size="heading"
                    numberOfLines={2}
                    maxFontSizeMultiplier={BAR_TEXT_SCALE}
                    className="flex-1"
                  >
                    {title}
                  </Text>
                  <IconButton icon={X} color="muted" label={t('common.dismiss')} onPress={onClose} />
                </View>
              </View>
              <IsWindowShown value={isShown}>
                {layout === 'list' ? (
                  <View className="flex-1">{children}</View>
                ) : (
                  <FormScroller className={layout === 'form' ? 'gap-3 px-4 pb-1' : ''}>
                    {children}
                  </FormScroller>
                )}
              </IsWindowShown>
              {footer ? <View className="gap-2 px-4 pt-3">{footer}</View> : null}
            </View>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      <ToastOutlet />
    </Modal>
  );
}

/** A panel over the screen. It is open for as long as it is mounted. */
export function Sheet(props: Props) {
  return useSheetPresence() ? <Panel {...props} /> : null;
}
