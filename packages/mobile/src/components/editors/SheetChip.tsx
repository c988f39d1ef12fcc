import { useState, type ReactElement, type ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';

interface SheetChipProps {
  /** What the chip is for, such as "Date". */
  name: string;
  /** Null while there is none; the chip then offers to add one. */
  value: string | null;
  icon?: IconName;
  sheet: (close: () => void) => ReactNode;
}

/** A chip that opens its sheet. Its accessible name is "Date: Thu, Jan 7", or "Add date". */
export function SheetChip({ name, value, icon, sheet }: SheetChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={value ?? name}
        aria-label={value === null ? `Add ${name.toLowerCase()}` : `${name}: ${value}`}
        icon={value === null ? 'add' : icon}
        isSet={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && sheet(() => setIsOpen(false))}
    </>
  );
}
