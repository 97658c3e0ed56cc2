export interface DateFieldProps {
  label: string;
  mode: 'date' | 'time';
  /** "YYYY-MM-DD" or "HH:mm", by mode. */
  value: string;
  onChange: (value: string) => void;
  /** The last day on offer. */
  latest?: string;
}
