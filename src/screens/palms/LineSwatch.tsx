import {StyleSheet, View} from 'react-native';
import type {LineType} from '../../../rules/records';
import {lineColors, photoColors} from '../../theme/lines';

/** A piece of line in its type's colour, cased as on the photo. */
export const LineSwatch = ({lineType}: {lineType: LineType}) => (
  <View style={[styles.swatch, {backgroundColor: lineColors[lineType]}]} />
);

const styles = StyleSheet.create({
  swatch: {
    width: 26,
    height: 9,
    borderRadius: 5,
    borderWidth: 1.5,
    borderColor: photoColors.casing,
  },
});
