export type PickerFieldProps = {
  label: string;
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, as read in Seoul whatever the phone's zone. */
  value: string;
  onChange: (value: string) => void;
  /** Only a browser's field can be emptied. Without this, it returns to its value. */
  onClear?: () => void;
};
