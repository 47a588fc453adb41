import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {AnnotatedPhoto} from '../../../components/results/photo/AnnotatedPhoto';
import type {Scan} from '../../../domain/scans/scan';
import {radii} from '../../../helpers/theme';
import {BODY_WIDTH} from './pageLayout';
import {PhotoLoadContext} from './photoLoadContext';

/** Leaves room on one page for the scan's heading, verdict and first markers. */
const MAX_PHOTO_HEIGHT = 490;

export const ReportPhoto = ({scan}: {scan: Scan}) => {
  const onPhotoLoad = useContext(PhotoLoadContext);
  if (!('imageSize' in scan.result)) {
    return null;
  }
  const {width, height} = scan.result.imageSize;
  const scale = Math.min(BODY_WIDTH / width, MAX_PHOTO_HEIGHT / height);
  return (
    <View
      style={[styles.frame, {width: width * scale, height: height * scale}]}>
      {onPhotoLoad && (
        <AnnotatedPhoto scan={scan} onLoadEnd={() => onPhotoLoad(scan.id)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {alignSelf: 'center', borderRadius: radii.tile, overflow: 'hidden'},
});
