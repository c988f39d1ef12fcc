import { LIMITS } from '@organizer/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PageTitle } from '@/components/common/PageTitle';
import { Screen } from '@/components/common/Screen';
import { Filters, type SearchFilters } from '@/components/search/Filters';
import { Results } from '@/components/search/Results';
import { Input } from '@/components/ui/Input';
import { space } from '@/theme/scale';

export default function SearchScreen(): ReactElement {
  const [q, setText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const query = useMemo(() => ({ q, ...filters }), [q, filters]);
  return (
    <Screen isTab>
      <PageTitle title="Search" />
      <Input
        label="Search"
        placeholder="A word you remember"
        value={q}
        onChangeText={setText}
        maxLength={LIMITS.titleChars}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        style={styles.input}
      />
      <Filters filters={filters} onChange={setFilters} />
      <Results query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { marginHorizontal: space.gutter, marginTop: space.sm } });
