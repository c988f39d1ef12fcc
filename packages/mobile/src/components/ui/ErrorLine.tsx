import { useEffect, type ReactElement } from 'react';
import { announce } from '@/lib/announce';
import { Text } from './Text';

export function ErrorLine({ message }: { message?: string }): ReactElement | null {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="detail" color="danger">
      {message}
    </Text>
  );
}
