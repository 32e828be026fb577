import type { ReactNode } from "react";
import type { DateTimeInputProps } from "../../src/device";

const written = (wall: number): string => new Date(wall).toISOString().slice(0, 16);

export const BrowserDateTimeInput = ({ label, value, latest, onChange }: DateTimeInputProps): ReactNode => (
  <input
    id="date-time"
    type="datetime-local"
    aria-label={label}
    defaultValue={written(value)}
    max={written(latest)}
    onChange={({ target }) => !Number.isNaN(target.valueAsNumber) && onChange(target.valueAsNumber)}
  />
);
