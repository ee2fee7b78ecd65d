import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';
import type {ComponentProps} from 'react';
import {usePalette} from '../theme';
import type {Tone} from './Text';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

type Props = {name: IconName; size?: number; tone?: Tone; color?: string};

/** Decoration only: the control around it carries the name. */
export function Icon({name, size = 24, tone = 'secondary', color}: Props) {
  const palette = usePalette();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette[tone]}
    />
  );
}
