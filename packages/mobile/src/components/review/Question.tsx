import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ChipRow } from '@/components/editors/ChipRow';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/scale';

interface QuestionProps {
  text: string;
  /** The likeliest first. */
  answers: { label: string; onPress: () => unknown }[];
  style?: StyleProp<ViewStyle>;
}

/** Asked in place. Leaving it unanswered is fine too. */
export function Question({ text, answers, style }: QuestionProps): ReactElement {
  return (
    <View style={[styles.line, style]}>
      <Text variant="detail" style={styles.text}>
        {text}
      </Text>
      <ChipRow style={styles.answers}>
        {answers.map(({ label, onPress }, index) => (
          <Chip key={label} label={label} isSet={index === 0} onPress={onPress} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
  answers: { flexShrink: 1 },
});
