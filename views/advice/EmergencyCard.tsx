import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/controls/Button';
import {TextButton} from '../../components/controls/TextButton';
import {Card} from '../../components/lists/Card';
import {Notice} from '../../components/Notice';
import {findEmergencyContact} from '../../domain/location/emergencyNumbers';
import {useServices} from '../../helpers/services';
import {messages} from './messages';
import {useCountryCode} from './useCountryCode';

export const EmergencyCard = () => {
  const {device, navigator} = useServices();
  const {countryCode, selectCountry} = useCountryCode();
  const [hasCallFailed, setHasCallFailed] = useState(false);
  const contact =
    countryCode === null ? null : findEmergencyContact(countryCode);
  const openCountryPicker = () =>
    navigator.push('CountryPicker', {onSelect: selectCountry});

  if (contact === null) {
    const {title, text, action} =
      countryCode === null ? messages.unknownCountry : messages.unlistedCountry;
    return (
      <Notice
        icon="globe"
        color="accent"
        title={title}
        text={text}
        action={{label: action, onPress: openCountryPicker}}
      />
    );
  }

  const openDialler = () =>
    device
      .openUrl(`tel:${contact.policeNumber}`)
      .catch(() => setHasCallFailed(true));

  return (
    <Card style={styles.card}>
      <AppText variant="detail" color="textSecondary">
        {messages.describeCountry(contact.countryName)}
      </AppText>
      <View style={styles.numberRow}>
        <AppText variant="display" selectable>
          {contact.policeNumber}
        </AppText>
        <Button
          label={messages.call}
          icon="phoneCall"
          variant="danger"
          isCompact
          onPress={openDialler}
        />
      </View>
      <AppText
        variant="detail"
        color={hasCallFailed ? 'danger' : 'textSecondary'}
        aria-live="polite">
        {hasCallFailed
          ? messages.describeCallFailure(contact.policeNumber)
          : messages.callHint}
      </AppText>
      <View style={styles.changeCountry}>
        <TextButton
          label={messages.changeCountry}
          onPress={openCountryPicker}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 4, paddingBottom: 4},
  numberRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  changeCountry: {alignSelf: 'flex-start', marginLeft: -8},
});
