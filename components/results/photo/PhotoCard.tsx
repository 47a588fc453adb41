import {StyleSheet, View} from 'react-native';
import type {Scan} from '../../../domain/scans/scan';
import {useServices} from '../../../helpers/services';
import {fixedColors, radii} from '../../../helpers/theme';
import {Touchable} from '../../controls/Touchable';
import {Icon} from '../../icons/Icon';
import {AnnotatedPhoto} from './AnnotatedPhoto';
import {messages} from './messages';

/** The photo in a result. It opens the viewer. */
export const PhotoCard = ({scan}: {scan: Scan}) => {
  const {navigator} = useServices();
  return (
    <Touchable
      aria-label={messages.openPhoto}
      onPress={() => navigator.push('Photo', {scanId: scan.id})}
      style={styles.card}>
      <AnnotatedPhoto scan={scan} />
      <View style={styles.zoomIcon}>
        <Icon name="search" color={fixedColors.onFill} size={18} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: radii.card, overflow: 'hidden'},
  zoomIcon: {
    position: 'absolute',
    right: 10,
    bottom: 10,
    padding: 8,
    borderRadius: 17,
    backgroundColor: fixedColors.scrim,
  },
});
