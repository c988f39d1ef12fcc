import { useState, type ReactElement, type ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Choice } from '@/components/ui/Choice';
import { Sheet } from '@/components/ui/Sheet';

interface FilterChipProps {
  name: string;
  /** Left out while the filter lets everything through. */
  value?: string;
  children: (close: () => void) => ReactNode;
}

export function FilterChip({ name, value, children }: FilterChipProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Chip
        label={value ?? name}
        aria-label={`${name}: ${value ?? 'Any'}`}
        isSet={value !== undefined}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={name} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}

interface OneOfProps<Value extends string> {
  name: string;
  labels: Record<Value, string>;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter that takes one of a few values, or any. */
export function OneOf<Value extends string>({
  name,
  labels,
  value,
  onChange,
}: OneOfProps<Value>): ReactElement {
  const choices = [undefined, ...(Object.keys(labels) as Value[])];
  return (
    <FilterChip name={name} value={value && (labels[value] ?? 'Deleted')}>
      {(close) =>
        choices.map((each) => (
          <Choice
            key={each ?? ''}
            label={each ? labels[each] : 'Any'}
            isChosen={each === value}
            onPress={() => {
              close();
              onChange(each);
            }}
          />
        ))
      }
    </FilterChip>
  );
}
