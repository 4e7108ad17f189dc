import { t } from '@dairy/domain';
import { useState, type ReactNode } from 'react';
import { FieldFace } from './FieldFace';
import { Labelled, type LabelledProps } from './Labelled';
import { PickerSheet, type PickerSheetProps } from './PickerSheet';
import { Touch } from './Touch';

interface PickerFieldProps<Value> extends LabelledProps, Omit<PickerSheetProps<Value>, 'title' | 'onClose'> {
  placeholder?: string;
  disabled?: boolean;
}

export function PickerField<Value extends string | number>({
  options,
  value,
  onChange,
  onAdd,
  placeholder = t('Choose'),
  disabled,
  ...labels
}: PickerFieldProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <Labelled {...labels}>
      <Touch
        aria-label={labels.label}
        aria-valuetext={chosen?.title}
        aria-expanded={open}
        disabled={disabled}
        onPress={() => setOpen(true)}
      >
        <FieldFace text={chosen?.title ?? placeholder} muted={!chosen} icon="chevron-down" error={labels.error} />
      </Touch>
      {open && (
        <PickerSheet
          title={labels.label}
          options={options}
          value={value}
          onChange={onChange}
          onAdd={onAdd}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
