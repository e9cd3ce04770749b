import type { FormEvent, ReactElement } from 'react';

import type { DatePickerProps } from '@/device/types';

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  function handleSubmit(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    onSelect(event.currentTarget.querySelector('input')!.value);
  }

  return (
    <dialog ref={showDialog} onCancel={onDismiss}>
      <form onSubmit={handleSubmit} style={{ display: 'flex', gap: 8 }}>
        <input
          aria-label="Calendar date"
          type="date"
          required
          defaultValue={value}
          min={minimumDate}
          max={maximumDate}
        />
        <button type="button" onClick={onDismiss}>
          Cancel
        </button>
        <button>OK</button>
      </form>
    </dialog>
  );
}
