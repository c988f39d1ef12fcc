import { searchZones, toWall, zoneCity } from '@organizer/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { Input } from '@/components/ui/Input';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/queries/useProfile';
import { deviceZone } from '@/lib/device';
import { formatClock } from '@/lib/format-time';
import { space } from '@/theme/scale';

// Each row asks the phone for a zone's offset, which is slow.
const MOST_ROWS = 6;

interface ZoneSheetProps {
  zone: string;
  onChoose: (zone: string) => unknown;
  onClose: () => void;
  title?: string;
}

/** Null for a zone that this phone's own zone data lacks. */
function clockIn(zone: string): string | null {
  try {
    return formatClock(toWall(Date.now(), zone).minutes);
  } catch {
    return null;
  }
}

export function ZoneSheet({ zone, onChoose, onClose, title = 'Time zone' }: ZoneSheetProps): ReactElement {
  const { homeZone } = useProfile();
  const [query, setQuery] = useState('');
  const rows = useMemo(() => {
    const near = query.trim() === '' ? [...new Set([zone, homeZone, deviceZone()])] : [];
    const found = searchZones(query).filter((match) => !near.includes(match.zone));
    return [...near.map((each) => ({ zone: each, city: zoneCity(each) })), ...found]
      .slice(0, MOST_ROWS)
      .map((match) => ({ ...match, clock: clockIn(match.zone) }))
      .filter(({ clock }) => clock !== null);
  }, [query, zone, homeZone]);
  return (
    <Sheet title={title} onClose={onClose}>
      <Input
        label="City or time zone"
        placeholder="City or time zone"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {rows.map((row) => (
        <Choice
          key={row.zone}
          label={row.city}
          detail={`${row.clock} now · ${row.zone.replaceAll('_', ' ')}`}
          isChosen={row.zone === zone}
          onPress={() => onChoose(row.zone)}
        />
      ))}
      {rows.length === 0 && <Text color="thirdText">No place by that name. Try a large city nearby.</Text>}
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { marginTop: space.xs, marginBottom: space.sm } });
