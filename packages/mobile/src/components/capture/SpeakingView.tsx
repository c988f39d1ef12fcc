import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { TopBar } from '@/components/common/TopBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Capture } from '@/hooks/useCapture';
import { FAILURE_MESSAGES } from '@/hooks/useDictation';
import { AUDIO_MAY_LEAVE, downloadSpeechModel, useIsAudioLeavingNews } from '@/hooks/useSpeechPrivacy';
import { space } from '@/theme/scale';
import { ActionPair } from './ActionPair';
import { Aside } from './Aside';
import { DiscardButton } from './DiscardButton';
import { Elapsed } from './Elapsed';
import { EndScroll } from './EndScroll';
import { ListeningControls } from './ListeningControls';
import { LiveCards } from './LiveCards';

const PROMPTS = { idle: '', starting: 'One moment…', listening: 'Listening…', recording: 'Recording…' };

/** The words and their cards, while listening and when a draft waits to be continued. */
export function SpeakingView({ capture }: { capture: Capture }): ReactElement {
  const { view, draft, draftId, dictation, failure, speak, type, review } = capture;
  const { phase, plan, settledChars } = dictation;
  const isAudioLeavingNews = useIsAudioLeavingNews(plan);
  const text = draft?.text ?? '';
  const isWaiting = view === 'paused' && draft !== undefined;
  const footer = isWaiting ? (
    <ActionPair micLabel="Continue" onMic={speak} mainLabel="Review" onMain={review} />
  ) : (
    <ListeningControls capture={capture} />
  );
  return (
    <Screen footer={footer}>
      <TopBar exit="close">
        {view === 'listening' && <Elapsed startedAt={dictation.startedAt} />}
        {isWaiting && (
          <IconButton icon="create-outline" label="Type instead" color="thirdText" onPress={type} />
        )}
        {isWaiting && <DiscardButton draftId={draftId} />}
      </TopBar>
      <EndScroll style={styles.words} contentContainerStyle={styles.padded}>
        <Text variant="bar" color={text === '' ? 'thirdText' : 'secondText'}>
          {text === '' ? PROMPTS[phase] : text.slice(0, settledChars)}
          <Text variant="bar">{text.slice(settledChars)}</Text>
        </Text>
      </EndScroll>
      <EndScroll style={styles.cards} contentContainerStyle={styles.padded}>
        <LiveCards draft={draft} isMidSentence={settledChars < text.length} />
        {failure !== null && failure !== 'no-speech' && (
          <Aside
            message={`${FAILURE_MESSAGES[failure]} ${
              phase === 'recording'
                ? "Keep talking: it's being recorded for you to play back."
                : draft
                  ? 'Your words are kept.'
                  : ''
            }`}
          />
        )}
        {isAudioLeavingNews && phase === 'listening' && (
          <Aside message={AUDIO_MAY_LEAVE}>
            {plan?.canDownloadModel && (
              <Button
                variant="link"
                label="Download offline speech"
                onPress={() => downloadSpeechModel(plan.lang)}
              />
            )}
          </Aside>
        )}
      </EndScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 0, flexShrink: 0, maxHeight: '36%', marginTop: space.md, marginBottom: space.gutter },
  cards: { flex: 1 },
  padded: { gap: space.md, paddingHorizontal: space.gutter },
});
