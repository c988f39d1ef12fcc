import { StandardSchemaValidationPipe } from '@nestjs/common';
import { invalid, type Refusal } from './refusal';

interface Issue {
  message: string;
  path?: readonly unknown[];
}

/** Zod's own messages do not say which field they are about; those of the shared schemas do. */
const NAMES_NO_FIELD = /^(Invalid|Too |Not a)/;

export function refusalOf([issue]: readonly Issue[]): Refusal {
  const { message = 'Invalid input', path = [] } = issue ?? {};
  const field = path.findLast((step) => typeof step === 'string' && /^[a-z]{1,40}$/i.test(step));
  return invalid(
    typeof field === 'string' && NAMES_NO_FIELD.test(message) ? `${message} (${field})` : message,
  );
}

export const zodPipe = new StandardSchemaValidationPipe({ exceptionFactory: refusalOf });
