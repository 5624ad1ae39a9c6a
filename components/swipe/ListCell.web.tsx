import type { CSSProperties, ReactNode, RefObject } from 'react';
import { useLayoutEffect } from 'react';

type SizeListener = (event: { nativeEvent: { layout: DOMRectReadOnly } }) => void;

interface ListCellProps {
  index: number;
  ref: RefObject<HTMLDivElement>;
  style: CSSProperties;
  onLayout: SizeListener;
  children: ReactNode;
}

const listeners = new WeakMap<Element, SizeListener>();

// The list wants only the size. A `View` would also work out each cell's position, in a timer of its own.
const sizes = new ResizeObserver((entries) => {
  for (const { target, contentRect: layout } of entries) listeners.get(target)?.({ nativeEvent: { layout } });
});

/** Recycling shuffles the rows in the page. With the rule in index.html, this keeps Tab and screen readers in list order. */
export function ListCell({ index, style, onLayout, ref, children }: ListCellProps): ReactNode {
  useLayoutEffect(() => void listeners.set(ref.current, onLayout), [ref, onLayout]);
  useLayoutEffect(() => {
    const cell = ref.current;
    sizes.observe(cell);
    return () => sizes.unobserve(cell);
  }, [ref]);
  return (
    <div
      ref={ref}
      className="box"
      data-testid="list-cell"
      style={{ ...style, readingOrder: String(index) } as CSSProperties}
    >
      {children}
    </div>
  );
}
