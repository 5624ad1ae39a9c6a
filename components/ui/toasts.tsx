import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { messageOf } from '@/lib/domain/ruleError';
import { t } from '@/lib/i18n';
import { radius, space, themed, TOUCH } from '@/lib/theme';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface NoteProps {
  message: string;
  failed?: boolean;
  onUndo?: () => Promise<unknown>;
}

function show(props: NoteProps, visibilityTime: number): void {
  Toast.show({ type: 'note', props, visibilityTime });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(props.message);
}

export const announce = (message: string): void => show({ message }, 2_500);

export const announceFailure = (error: unknown): void =>
  show({ message: messageOf(error), failed: true }, 8_000);

export const offerUndo = (message: string, onUndo: () => Promise<unknown>): void =>
  show({ message, onUndo }, 8_000);

function Note({ message, failed, onUndo }: NoteProps): ReactNode {
  const styles = useStyles();
  const button = useRef<View>(null);
  // The row that had the focus is gone, and tabbing through the rest of its list would outlast the offer.
  useEffect(() => {
    if (Platform.OS === 'web') (button.current as HTMLElement | null)?.focus({ preventScroll: true });
  }, [onUndo]);
  const undo = (): void => {
    Toast.hide();
    onUndo?.().catch(announceFailure);
  };
  return (
    <View
      role={failed ? 'alert' : 'status'}
      aria-live="polite"
      testID="toast"
      style={[styles.note, failed && styles.failed, !onUndo && styles.untouchable]}
    >
      <Txt variant="label" numberOfLines={failed ? undefined : 2} style={[styles.message, styles.ink]}>
        {message}
      </Txt>
      {onUndo && (
        <Touchable ref={button} aria-label={t('common.undo')} onPress={undo} style={styles.undo}>
          <Txt variant="strong" style={[styles.ink, styles.undoLabel]}>
            {t('common.undo')}
          </Txt>
        </Touchable>
      )}
    </View>
  );
}

// A hidden toast only slides away, so its content is dropped: Undo must not stay within reach.
const config: ToastConfig = {
  note: ({ isVisible, props }) => (isVisible ? <Note {...(props as NoteProps)} /> : null),
};

/** Clear of the tab bar and of a form's Save button. */
const ABOVE_BARS = 80;

/** A slide would compete for frames with the screen change that the toast confirms. */
const AT_ONCE = { type: 'timing', duration: 0 } as const;

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + ABOVE_BARS}
      swipeable={false}
      animationConfig={AT_ONCE}
    />
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    note: {
      minHeight: TOUCH,
      maxWidth: '92%',
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.card,
      backgroundColor: colors.text,
      boxShadow: colors.shadow,
    },
    failed: { backgroundColor: colors.danger },
    untouchable: { pointerEvents: 'none' },
    message: { flexShrink: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
    ink: { color: colors.page },
    undo: { minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: space.lg },
    undoLabel: { textDecorationLine: 'underline' },
  }),
);
