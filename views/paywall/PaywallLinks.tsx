import {StyleSheet, View} from 'react-native';
import {TextButton} from '../../components/controls/TextButton';
import {useServices} from '../../helpers/services';
import {messages} from './messages';
import type {Checkout} from './useCheckout';

/** Restore is offered only with a `checkout`. */
export const PaywallLinks = ({checkout}: {checkout?: Checkout}) => {
  const {navigator} = useServices();
  return (
    <View style={styles.links}>
      {checkout && (
        <TextButton
          label={messages.restore}
          isDisabled={checkout.isBusy}
          onPress={checkout.restore}
        />
      )}
      {(['terms', 'privacy'] as const).map(document => (
        <TextButton
          key={document}
          label={messages[document]}
          onPress={() => navigator.push('Legal', {document})}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 12,
  },
});
