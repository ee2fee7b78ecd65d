import {useWindowDimensions} from 'react-native';
import {sizes} from '../theme';

/** The width of a screen's content, known before its first layout. */
export const useColumnWidth = () =>
  Math.min(useWindowDimensions().width, sizes.column);
