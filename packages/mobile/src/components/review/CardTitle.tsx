import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ErrorLine } from '@/components/ui/ErrorLine';
import { GrowingInput } from '@/components/ui/GrowingInput';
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
      {isEditing ? (
        <GrowingInput
          label="Title"
          autoFocus
          strong={isItem}
          value={card.title}
          onChangeText={change}
          onBlur={finish}
          returnKeyType="done"
          {...submitOnEnter(finish, card.title)}
        />
      ) : (
        <Tap aria-label={`Edit ${card.title}`} onPress={() => setIsEditing(true)} style={styles.words}>
          <Text strong={isItem} color={card.title.trim() === '' ? 'thirdText' : 'text'}>
            {card.title.trim() === '' ? 'No title' : card.title}
            {remark !== undefined && <Text variant="detail" color="thirdText">{`  ${remark}`}</Text>}
          </Text>
        </Tap>
      )}
      <ErrorLine message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 }, words: { paddingVertical: space.md } });
