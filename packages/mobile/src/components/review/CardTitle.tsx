import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { Input } from '@/components/ui/Input';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import type { CardActions } from '@/hooks/mutations/useCardActions';
import type { DraftCard } from '@/hooks/queries/useDraft';
import { submitOnEnter } from '@/lib/enter-key';
import { space } from '@/theme/scale';
import type { ReviewControl } from './form';

interface CardTitleProps {
  card: DraftCard;
  control: ReviewControl;
  actions: CardActions;
  /** A few quiet words after the title. */
  remark?: string;
}

/** Plain text that becomes a text box under the finger. */
export function CardTitle({ card, control, actions, remark }: CardTitleProps): ReactElement {
  const { field, fieldState } = useController({ control, name: `titles.${card.id}` });
  const [isEditing, setIsEditing] = useState(false);
  const isItem = card.type !== 'entry';
  const finish = (): void => setIsEditing(false);

  function change(typed: string): void {
    const title = typed.replace(/\s*\n\s*/g, ' ');
    field.onChange(title);
    actions.setTitle(card, title);
  }

  return (
    <View style={styles.title}>
      <View>
        <Tap
          aria-label={`Edit ${card.title}`}
          aria-hidden={isEditing}
          onPress={() => setIsEditing(true)}
          style={styles.words}
        >
          <Text strong={isItem} color={card.title.trim() === '' ? 'thirdText' : 'text'}>
            {card.title.trim() === '' ? 'No title' : card.title}
            {remark !== undefined && <Text variant="detail" color="thirdText">{`  ${remark}`}</Text>}
          </Text>
        </Tap>
        {isEditing && (
          <Input
            label="Title"
            autoFocus
            multiline
            value={card.title}
            onChangeText={change}
            onBlur={finish}
            returnKeyType="done"
            {...submitOnEnter(finish, card.title)}
            style={styles.box}
          />
        )}
      </View>
      <ErrorLine message={fieldState.error?.message} />
    </View>
  );
}

const PADDING = 11;

const styles = StyleSheet.create({
  title: { flex: 1 },
  words: { paddingVertical: PADDING },
  // It lies over the text, which keeps giving it the right height.
  box: {
    ...StyleSheet.absoluteFill,
    left: -space.sm,
    right: -space.sm,
    minHeight: 0,
    paddingVertical: PADDING - 1,
    paddingHorizontal: space.sm - 1,
    textAlignVertical: 'top',
  },
});
