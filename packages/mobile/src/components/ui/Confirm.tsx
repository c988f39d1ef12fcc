import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { messageOf } from '@/lib/failure';
import { space } from '@/theme/scale';
import { Button } from './Button';
import { ErrorLine } from './ErrorLine';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmProps {
  title: string;
  message: string;
  action: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the reason when it rejects. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** The question before a step that has no Undo. */
export function Confirm({
  title,
  message,
  action,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmProps): ReactElement {
  const [{ isBusy, error }, setAttempt] = useState<{ isBusy: boolean; error?: string }>({ isBusy: false });
  const confirm = (): Promise<void> => {
    setAttempt({ isBusy: true });
    return onConfirm().then(onClose, (failure) => setAttempt({ isBusy: false, error: messageOf(failure) }));
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.stack}>
        <Text color="secondText">{message}</Text>
        <ErrorLine message={error} />
        <Button
          variant={isDestructive ? 'destructive' : 'main'}
          label={action}
          disabled={isBusy}
          onPress={confirm}
        />
        <Button variant="quiet" label="Cancel" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.md } });
