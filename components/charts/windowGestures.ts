import { Platform, type LayoutChangeEvent, type View } from 'react-native';
import {
  Gesture,
  type ComposedGesture,
  type PanGestureHandlerEventPayload,
  type PinchGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import { panWindow, zoomWindow, type ChartWindow } from '@/lib/domain/chartWindow';
import { SCALE_WIDTH } from './HoursBars';

const DRAG_SLOP = 12;
/** A finger that strays this far up or down first is scrolling the page. */
const SCROLL_SLOP = 12;

type Pinch = PinchGestureHandlerEventPayload & { numberOfPointers: number };

export interface WindowGestures {
  gesture: ComposedGesture;
  /** Keeps the gestures abreast of what is drawn. */
  show: (view: ChartWindow) => void;
  setFrame: (frame: View | null) => void;
  onLayout: (event: LayoutChangeEvent) => void;
  /** A mouse drag ends in a click on the bar under it. */
  wasDragged: () => boolean;
}

/** One finger pans and two zoom about their middle. Both work from the window that they began on. */
export function createWindowGestures(
  first: ChartWindow,
  zoomable: boolean,
  move: (view: ChartWindow) => void,
): WindowGestures {
  let shown = first;
  let frame: View | null = null;
  let width = 1;
  let panned = first;
  let pinched = { view: first, scale: 1, focus: 0, left: 0 };
  let dragged = false;

  function moveTo(view: ChartWindow): void {
    if (view.total !== shown.total || (view.start === shown.start && view.count === shown.count)) return;
    shown = view;
    move(view);
  }

  // Babel makes a worklet of any function handed straight to a gesture, with its own copy of the variables above.
  const on = {
    panStart() {
      dragged = true;
      panned = shown;
    },
    pan({ translationX }: PanGestureHandlerEventPayload) {
      moveTo(panWindow(panned, (-translationX / width) * panned.count));
    },
    panOver() {
      setTimeout(() => (dragged = false));
    },
    pinchStart({ scale, focalX }: Pinch) {
      // Phones give the focus within the view, and the browser within the page.
      const left = Platform.OS === 'web' ? (frame?.getBoundingClientRect().left ?? 0) : 0;
      pinched = { view: shown, scale, focus: (focalX - left) / width, left };
    },
    pinch({ scale, focalX, numberOfPointers }: Pinch) {
      // The focus leaps to the other finger when one lifts.
      if (numberOfPointers < 2) return;
      moveTo(zoomWindow(pinched.view, scale / pinched.scale, pinched.focus, (focalX - pinched.left) / width));
    },
  };

  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
    .onStart(on.panStart)
    .onUpdate(on.pan)
    .onFinalize(on.panOver);
  const pinch = Gesture.Pinch()
    .withTestId('chart-pinch')
    .runOnJS(true)
    .enabled(zoomable)
    .onStart(on.pinchStart)
    .onUpdate(on.pinch);

  return {
    gesture: Gesture.Simultaneous(pinch, pan),
    show: (view) => void (shown = view),
    setFrame: (view) => void (frame = view),
    onLayout: ({ nativeEvent }) => void (width = Math.max(1, nativeEvent.layout.width - SCALE_WIDTH)),
    wasDragged: () => dragged,
  };
}
