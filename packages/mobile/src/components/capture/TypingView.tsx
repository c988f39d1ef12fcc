import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { TopBar } from '@/components/common/TopBar';
import { Button } from '@/components/ui/Button';
import { lengthError } from '@/hooks/mutations/useDraftActions';
import type { Capture } from '@/hooks/useCapture';
import { FAILURE_MESSAGES } from '@/hooks/useDictation';
import { openMicrophoneSettings } from '@/lib/microphone-settings';
import { space } from '@/theme/scale';
import { ActionPair } from './ActionPair';
import { Aside } from './Aside';
import { ClipRow } from './ClipRow';
import { DiscardButton } from './DiscardButton';
import { DraftTextBox } from './DraftTextBox';
import { LiveCards } from './LiveCards';

export function TypingView({ capture }: { capture: Capture }): ReactElement {
  const { draft, draftId, failure, speak, review } = capture;
  const [settingsHelp, setSettingsHelp] = useState<string | null>(null);
  const { text = '', clips = [] } = draft ?? {};
  const cause = failure === null || failure === 'no-speech' ? null : FAILURE_MESSAGES[failure];
  const message = [cause, clips.length > 0 && 'Play back what you said, and type it in.']
    .filter(Boolean)
    .join(' ');
  const canReview = text.trim() !== '' && lengthError(text) === undefined;
  return (
    <Screen
      footer={
        <ActionPair
          micLabel="Talk"
          onMic={speak}
          mainLabel="Review"
          onMain={review}
          isMainDisabled={!canReview}
        />
      }
    >
      <TopBar exit="close">{draft && <DiscardButton draftId={draftId} />}</TopBar>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {message !== '' && (
          <Aside message={settingsHelp ?? message}>
            {failure === 'denied' && (
              <Button
                variant="link"
                label="Open settings"
                onPress={() => setSettingsHelp(openMicrophoneSettings())}
              />
            )}
          </Aside>
        )}
        {clips.map((clip, index) => (
          <ClipRow
            key={clip}
            clip={clip}
            name={clips.length === 1 ? 'Recording' : `Recording ${index + 1}`}
          />
        ))}
        <DraftTextBox
          draftId={draftId}
          label="What's on your mind?"
          placeholder="What's on your mind?"
          autoFocus={message === ''}
        />
        <LiveCards draft={draft} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
