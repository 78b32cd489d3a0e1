import {
  type CSSProperties,
  type PointerEvent,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import type { PagerProps } from "../../types/pager";
import { createWheelReader, pagesAround, type Step, stepOfDrag } from "../../utils/paging";

const KEY_STEPS: Record<string, Step> = { ArrowDown: 1, PageDown: 1, ArrowUp: -1, PageUp: -1 };
/** A pointer that moves less than this is tapping. */
const TAP_SLOP = 8;
/** A drag's speed is that of its last stretch, in milliseconds. */
const LAST_STRETCH = 100;
const END_RESISTANCE = 0.3;
const SLIDE = "transform 280ms cubic-bezier(0.2, 0.8, 0.3, 1)";

const FILL: CSSProperties = { position: "absolute", inset: 0, display: "flex" };
const FRAME: CSSProperties = {
  ...FILL,
  overflow: "clip",
  touchAction: "pinch-zoom",
  userSelect: "none",
};

interface Drag {
  startY: number;
  trail: { y: number; at: number }[];
}

/**
 * A browser's scroll snapping ignores a small wheel tick and a mouse drag, and lets a hard fling
 * skip pages. So here the pages slide on a track, one step for each gesture.
 */
export function Pager({
  label,
  count,
  index,
  takesKeys,
  onMove,
  onRefresh,
  renderPage,
}: PagerProps) {
  const drag = useRef<Drag>(null);
  const [pulled, setPulled] = useState<number>();
  const [slidesTo, setSlidesTo] = useState(index);
  const [readWheel] = useState(createWheelReader);

  const exists = (page: number) => page >= 0 && page < count;
  const peeking = index + Math.sign(pulled ?? 0);
  const offset = (pulled ?? 0) * (exists(peeking) ? 1 : END_RESISTANCE);

  function move(step: Step) {
    const target = exists(index + step) ? index + step : index;
    setSlidesTo(target);
    if (target !== index) onMove(target);
  }

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const step = KEY_STEPS[event.key];
    if (!step || event.altKey || event.metaKey) return;
    event.preventDefault();
    if (!event.repeat) move(step);
  });

  useEffect(() => {
    if (!takesKeys) return;
    const listener = (event: KeyboardEvent) => onKey(event);
    window.addEventListener("keydown", listener);
    return () => window.removeEventListener("keydown", listener);
  }, [takesKeys]);

  function press({ isPrimary, button, clientY, timeStamp }: PointerEvent) {
    if (!isPrimary || button !== 0) return;
    drag.current = { startY: clientY, trail: [{ y: clientY, at: timeStamp }] };
  }

  function pull(event: PointerEvent) {
    if (!drag.current || !event.isPrimary || event.buttons === 0) return;
    drag.current.trail.push({ y: event.clientY, at: event.timeStamp });
    const distance = drag.current.startY - event.clientY;
    // Capturing also keeps the click from the button that the drag began on.
    if (Math.abs(distance) > TAP_SLOP) event.currentTarget.setPointerCapture(event.pointerId);
    if (event.currentTarget.hasPointerCapture(event.pointerId)) setPulled(distance);
  }

  function letGo(event: PointerEvent) {
    if (!drag.current || !event.isPrimary) return;
    const { startY, trail } = drag.current;
    const { type, clientY, timeStamp, currentTarget: frame } = event;
    drag.current = null;
    setPulled(undefined);
    if (type === "pointercancel" || !frame.hasPointerCapture(event.pointerId)) return;

    const recent = trail.find(({ at }) => timeStamp - at <= LAST_STRETCH);
    const speed = recent ? (recent.y - clientY) / Math.max(1, timeStamp - recent.at) : 0;
    const step = stepOfDrag(startY - clientY, speed, frame.clientHeight);
    if (index + step < 0) void onRefresh();
    move(step);
  }

  return (
    <div
      role="region"
      aria-label={label}
      style={FRAME}
      onPointerDown={press}
      onPointerMove={pull}
      onPointerUp={letGo}
      onPointerCancel={letGo}
      onDragStart={(event) => event.preventDefault()}
      onWheel={({ ctrlKey, deltaX, deltaY, timeStamp }) => {
        if (!ctrlKey && Math.abs(deltaY) > Math.abs(deltaX)) move(readWheel(deltaY, timeStamp));
      }}
    >
      <div
        style={{
          ...FILL,
          willChange: "transform",
          transform: `translateY(calc(${-index * 100}% - ${offset}px))`,
          // A jump, such as back to the top, would slide across pages that aren't drawn.
          transition: pulled === undefined && slidesTo === index ? SLIDE : "none",
        }}
      >
        {pagesAround(index, count).map(({ slot, page }) => (
          <div
            key={slot}
            inert={page !== index}
            aria-hidden={page !== index}
            style={{ ...FILL, transform: `translateY(${page * 100}%)` }}
          >
            {renderPage(page, page === index ? "current" : page === peeking ? "peeking" : "hidden")}
          </div>
        ))}
      </div>
    </div>
  );
}
