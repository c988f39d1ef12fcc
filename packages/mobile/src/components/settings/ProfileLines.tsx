import { profileFieldsSchema, zoneCity } from '@organizer/shared';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { ZoneSheet } from '@/components/editors/ZoneSheet';
import { useHomeZoneChange } from '@/hooks/mutations/useHomeZoneChange';
import { useProfileEdit } from '@/hooks/mutations/useProfileEdit';
import { useProfile } from '@/hooks/queries/useProfile';
import { formatLead } from '@/lib/format-schedule';
import { SettingLine } from './SettingLine';
import { TypedSetting } from './TypedSetting';

const typedMinutesSchema = z
  .string()
  .trim()
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : Number.NaN))
  .pipe(profileFieldsSchema.shape.defaultReminderMin);

export function DisplayNameLine(): ReactElement {
  const { displayName } = useProfile();
  const editProfile = useProfileEdit();
  return (
    <TypedSetting
      label="Display name"
      icon="person-outline"
      detail={displayName || 'Shown to people you share a list with'}
      text={displayName}
      schema={profileFieldsSchema.shape.displayName}
      input={{ label: 'Your name', autoComplete: 'name', autoCapitalize: 'words' }}
      onSave={(name) => editProfile({ displayName: name })}
    />
  );
}

export function HomeZoneLine(): ReactElement {
  const { homeZone } = useProfile();
  const changeHomeZone = useHomeZoneChange();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const choose = (zone: string): void => {
    close();
    void changeHomeZone(zone);
  };
  return (
    <>
      <SettingLine
        label="Home time zone"
        icon="globe-outline"
        detail={zoneCity(homeZone)}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ZoneSheet title="Home time zone" zone={homeZone} onChoose={choose} onClose={close} />}
    </>
  );
}

export function DefaultReminderLine(): ReactElement {
  const { defaultReminderMin } = useProfile();
  const editProfile = useProfileEdit();
  return (
    <TypedSetting
      label="Default reminder"
      icon="alarm-outline"
      detail={formatLead(defaultReminderMin, false)}
      text={String(defaultReminderMin)}
      schema={typedMinutesSchema}
      input={{ label: 'Minutes before', inputMode: 'numeric' }}
      onSave={(minutes) => editProfile({ defaultReminderMin: minutes })}
    />
  );
}
