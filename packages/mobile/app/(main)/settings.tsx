import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { TopBar } from '@/components/common/TopBar';
import { RecentlyDeletedLine } from '@/components/item/RecentlyDeletedLine';
import { NotificationLines } from '@/components/reminders/NotificationLines';
import { AccountLines } from '@/components/settings/AccountLines';
import { CaptureLines } from '@/components/settings/CaptureLines';
import { GoogleLines } from '@/components/settings/GoogleLines';
import { DefaultReminderLine, DisplayNameLine, HomeZoneLine } from '@/components/settings/ProfileLines';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { NotSavedLine } from '@/components/sync/NotSavedLine';
import { space } from '@/theme/scale';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Settings" />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <SettingsGroup title="You">
          <DisplayNameLine />
          <HomeZoneLine />
        </SettingsGroup>
        <SettingsGroup title="Capture">
          <CaptureLines />
        </SettingsGroup>
        <SettingsGroup title="Reminders">
          <DefaultReminderLine />
          <NotificationLines />
        </SettingsGroup>
        <SettingsGroup title="Google Calendar">
          <GoogleLines />
        </SettingsGroup>
        <SettingsGroup title="Account">
          <RecentlyDeletedLine />
          <NotSavedLine />
          <AccountLines />
        </SettingsGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.gutter, paddingBottom: space.xxl } });
