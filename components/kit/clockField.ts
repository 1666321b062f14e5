/** `value` is a day ("2027-01-07") or a time ("08:10"): a wall clock, in no zone. */
export type ClockFieldProps = {
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange(value: string): void;
};
