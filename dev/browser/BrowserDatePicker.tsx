import type { ReactNode } from 'react';

import type { DatePickerProps } from 'src/services/types';

export function BrowserDatePicker({ label, value, onChange }: DatePickerProps): ReactNode {
  // A native picker cannot be cleared, so an incomplete date reverts when the input loses focus.
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      defaultValue={value ?? ''}
      onChange={({ target }) => target.value !== '' && onChange(target.value)}
      onBlur={({ target }) => {
        target.value = value ?? '';
      }}
    />
  );
}
