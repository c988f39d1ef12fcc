import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupHeading } from '@/components/common/GroupHeading';
import { CardRow } from '@/components/ui/CardRow';

/** A titled card of `SettingLine`s. */
export function SettingsGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <>
      <GroupHeading title={title} />
      <CardRow>
        <View style={styles.lines}>{children}</View>
      </CardRow>
    </>
  );
}

// Every line draws a rule above itself, and this tucks the first one under the card's edge.
const styles = StyleSheet.create({ lines: { marginTop: -1 } });
