import type { Region } from '@awake-now/protocol';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';

import { CardSegment, getCardPosition } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { SearchScreen } from '../../ui/SearchScreen';
import { listCountries, searchCountries } from './countries';

export function CountryPickerScreen({
  route,
}: StaticScreenProps<{ selectedRegion: Region }>): ReactElement {
  const { selectedRegion } = route.params;
  const navigation = useNavigation();
  const [allCountries] = useState(listCountries);
  const [query, setQuery] = useState('');
  const matches = searchCountries(allCountries, query);
  const results = [
    ...matches.filter(({ region }) => region === selectedRegion),
    ...matches.filter(({ region }) => region !== selectedRegion),
  ];
  return (
    <SearchScreen
      searchLabel="Search countries"
      query={query}
      onChangeQuery={setQuery}
      data={results}
      keyExtractor={({ region }) => region}
      renderItem={({ item: { region, name, callingCode }, index }) => (
        <CardSegment position={getCardPosition(index, results.length)}>
          <Row
            title={name}
            value={callingCode}
            trailing={region === selectedRegion && <Icon glyph={Check} />}
            onPress={() => navigation.navigate('PhoneSignIn', { region }, { pop: true })}
          />
        </CardSegment>
      )}
      ListEmptyComponent={
        <EmptyState
          glyph={Globe}
          title="No country found"
          description="Try another spelling, or its code, like +44."
          isCompact
        />
      }
    />
  );
}
