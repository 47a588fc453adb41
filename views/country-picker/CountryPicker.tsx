import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TextField} from '../../components/controls/TextField';
import {BlockList} from '../../components/lists/BlockList';
import {createGroupBlocks} from '../../components/lists/blocks';
import {ListRow} from '../../components/lists/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/screen/Screen';
import {useServices} from '../../helpers/services';
import {spacing} from '../../helpers/theme';
import type {ScreenParams} from '../../services/Navigator';
import {messages} from './messages';
import {searchCountries} from './searchCountries';

export const CountryPicker = ({onSelect}: ScreenParams['CountryPicker']) => {
  const {navigator} = useServices();
  const [query, setQuery] = useState('');

  const rows = searchCountries(query).map(
    ({countryCode, countryName, policeNumber}) => ({
      key: countryCode,
      element: (
        <ListRow
          title={countryName}
          trailing={<AppText color="textSecondary">{policeNumber}</AppText>}
          onPress={() => {
            onSelect(countryCode);
            navigator.pop();
          }}
        />
      ),
    }),
  );

  return (
    <Screen title={messages.title}>
      <View style={styles.search}>
        <TextField
          label={messages.search}
          placeholder={messages.placeholder}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <BlockList
        blocks={createGroupBlocks(null, rows)}
        footer={
          rows.length === 0 && (
            <Notice icon="search" color="textSecondary" {...messages.noMatch} />
          )
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.betweenCards,
    paddingBottom: 4,
  },
});
