import type { Region } from '@awake-now/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fieldStyles } from '../../ui/field-styles';
import { LinkRow } from '../../ui/Row';
import { listCountries } from './countries';

export function CountryField({ region }: { region: Region }): ReactElement {
  const navigation = useNavigation();
  const country = listCountries().find((candidate) => candidate.region === region);
  return (
    <View style={fieldStyles.frame}>
      <View style={styles.row}>
        <LinkRow
          title={country?.name ?? region}
          value={country?.callingCode}
          onPress={() => navigation.navigate('CountryPicker', { selectedRegion: region })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
});
