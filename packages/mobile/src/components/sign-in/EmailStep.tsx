import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@organizer/shared';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { messageOf } from '@/lib/failure';
import { Welcome } from './Welcome';

interface EmailStepProps {
  line: string;
  email: string;
  onSend: (email: string) => Promise<void>;
}

export function EmailStep({ line, email, onSend }: EmailStepProps): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email },
  });
  const submit = handleSubmit((values) =>
    onSend(values.email).catch((failure: unknown) => setError('email', { message: messageOf(failure) })),
  );
  return (
    <Welcome title="Voice Organizer" line={line}>
      <Field
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      <Button label="Continue" onPress={submit} disabled={formState.isSubmitting} />
      <Text variant="detail" color="thirdText" centered>
        No password. We email you a code.
      </Text>
    </Welcome>
  );
}
