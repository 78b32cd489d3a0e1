import type { ClockFieldProps } from "./ClockField";
import { fieldBox, FieldFrame } from "./FieldFrame";

export function ClockField({ mode, value, onChange, earliestDay, ...frame }: ClockFieldProps) {
  return (
    <FieldFrame {...frame}>
      <input
        type={mode}
        aria-label={frame.label}
        value={value}
        min={earliestDay}
        onChange={(event) => onChange(event.target.value)}
        className={`w-full min-w-0 font-body text-field text-ink outline-action ${fieldBox(frame.error)}`}
      />
    </FieldFrame>
  );
}
