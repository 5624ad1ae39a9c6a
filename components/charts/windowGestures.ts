import { Platform, type View } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { panWindow, zoomWindow, type ChartWindow } from '@/lib/domain/chartWindow';

const DRAG_SLOP = 12;
/** A finger that strays this far up or down first is scrolling the page. */
const SCROLL_SLOP = 12;

export interface WindowGestures {
  gesture: ComposedGesture;
  /** Keeps the gestures abreast of what is drawn. */
  show: (view: ChartWindow) => void;
  setFrame: (frame: View | null) => void;
  setWidth: (width: number) => void;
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

  const pan = Gesture.Pan()
    .withTestId('chart-pan')
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
    .onStart(() => {
      dragged = true;
      panned = shown;
    })
    .onUpdate(({ translationX }) => moveTo(panWindow(panned, (-translationX / width) * panned.count)))
    .onFinalize(() => void setTimeout(() => (dragged = false)));

  const pinch = Gesture.Pinch()
    .withTestId('chart-pinch')
    .runOnJS(true)
    .enabled(zoomable)
    .onStart(({ scale, focalX }) => {
      // Phones give the focus within the view, and the browser within the page.
      const left = Platform.OS === 'web' ? (frame?.getBoundingClientRect().left ?? 0) : 0;
      pinched = { view: shown, scale, focus: (focalX - left) / width, left };
    })
    .onUpdate(({ scale, focalX, numberOfPointers }) => {
      // The focus leaps to the other finger when one lifts.
      if (numberOfPointers < 2) return;
      moveTo(zoomWindow(pinched.view, scale / pinched.scale, pinched.focus, (focalX - pinched.left) / width));
    });

  return {
    gesture: Gesture.Simultaneous(pinch, pan),
    show: (view) => void (shown = view),
    setFrame: (view) => void (frame = view),
    setWidth: (measured) => void (width = Math.max(1, measured)),
    wasDragged: () => dragged,
  };
}
