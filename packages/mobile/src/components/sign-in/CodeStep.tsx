import { SIGN_IN_CODE_DIGITS, type CodeSent } from '@organizer/shared';
import { useRef, useState, type ReactElement } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { Button } from '@/components/ui/Button';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { messageOf } from '@/lib/failure';
import { textStyle } from '@/lib/text-style';
import { fontFamily, radius, size, space } from '@/theme/scale';
import { Welcome } from './Welcome';

interface CodeStepProps {
  email: string;
  sentTo: CodeSent['sentTo'];
  onVerify: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({ email, sentTo, onVerify, onResend, onChangeEmail }: CodeStepProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const boxes = useRef<OtpInputRef>(null);
  const [problem, setProblem] = useState<string>();
  const [isResent, setIsResent] = useState(false);

  async function attempt(action: () => Promise<void>): Promise<void> {
    setProblem(undefined);
    await action().catch((failure: unknown) => setProblem(messageOf(failure)));
    boxes.current?.clear();
  }

  // A pasted code often brings spaces or a dash along, which the boxes would refuse.
  const keepDigits = (text: string): void =>
    boxes.current?.setValue(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_DIGITS));

  const which = isResent ? 'a new code' : 'a code';
  const words = {
    email: { title: 'Check your email', line: `We sent ${which} to ${email}.` },
    terminal: {
      title: 'Enter your code',
      line: `This server sends no mail, so it printed ${which} for ${email} in its terminal.`,
    },
  };

  return (
    <Welcome {...words[sentTo]}>
      <OtpInput
        ref={boxes}
        numberOfDigits={SIGN_IN_CODE_DIGITS}
        hideStick
        focusColor={palette.accent}
        onFilled={(code) => void attempt(() => onVerify(code))}
        textInputProps={{ 'aria-label': 'Sign-in code', maxLength: undefined, onChangeText: keepDigits }}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: styles.box,
          pinCodeTextStyle: styles.digit,
        }}
      />
      <ErrorLine message={problem} />
      <Button
        variant="link"
        label="Send a new code"
        onPress={() => attempt(() => onResend().then(() => setIsResent(true)))}
      />
      <Button variant="link" label="Use another email" onPress={onChangeEmail} />
    </Welcome>
  );
}

const useStyles = themedStyles((palette) => ({
  boxes: { gap: space.sm },
  box: {
    flex: 1,
    height: 'auto',
    minHeight: size.row,
    borderRadius: radius.field,
    borderColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  digit: { ...textStyle('bar', fontFamily.strong), color: palette.text },
}));
