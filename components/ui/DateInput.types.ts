export interface DateInputProps {
  label: string;
  /** A day, or with `withTime` a wall time. Blank is ''. */
  value: string;
  onChange: (value: string) => void;
  withTime?: boolean;
  /** Offers a way to make it blank again. */
  optional?: boolean;
  /** Where a phone's picker starts while the value is blank. Now, unless given. */
  startFrom?: () => string;
  invalid?: boolean;
  testID?: string;
}
