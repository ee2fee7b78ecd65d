import {Card as ElementsCard} from '@rneui/themed';
import type {ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {sizes, usePalette} from '../theme';
import {Text} from './Text';

type Props = {
  title?: string;
  children: ReactNode;
  /** Space between children. */
  gap?: number;
  style?: StyleProp<ViewStyle>;
};

export function Card({title, children, gap = 14, style}: Props) {
  const palette = usePalette();
  return (
    <ElementsCard
      containerStyle={[
        styles.card,
        {backgroundColor: palette.card, borderColor: palette.border},
        style,
      ]}
      wrapperStyle={{gap}}>
      {title !== undefined && (
        <Text role="heading" variant="title" bold>
          {title}
        </Text>
      )}
      {children}
    </ElementsCard>
  );
}

const styles = StyleSheet.create({
  card: {
    margin: 0,
    borderRadius: sizes.cardRadius,
    elevation: 0,
    shadowOpacity: 0,
  },
});
