import {
  StyleSheet,
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from 'react-native';
import {fontFamily, themed, type Palette} from '../theme';

export type Tone = Exclude<keyof Palette, 'dark'>;

type Props = TextProps & {
  variant?: keyof typeof variants;
  tone?: Tone;
  bold?: boolean;
  center?: boolean;
};

export function Text({
  variant = 'body',
  tone = 'text',
  bold,
  center,
  style,
  ...rest
}: Props) {
  const inks = useInks();
  return (
    <NativeText
      {...rest}
      style={[
        variants[variant],
        inks[tone],
        bold && styles.bold,
        center && styles.center,
        style,
      ]}
    />
  );
}

/** A message about a field, read out when it appears. */
export const FieldError = ({message}: {message?: string | null}) =>
  message ? (
    <Text role="alert" variant="caption" tone="errorText" style={styles.error}>
      {message}
    </Text>
  ) : null;

export const FieldLabel = ({children}: {children: string}) => (
  <Text tone="secondary" style={styles.label}>
    {children}
  </Text>
);

const useInks = themed(
  ({dark: _, ...colors}) =>
    Object.fromEntries(
      Object.entries(colors).map(([tone, color]) => [tone, {color}]),
    ) as Record<Tone, TextStyle>,
);

// Line heights leave room for Devanagari and Tamil marks.
const variants = StyleSheet.create({
  caption: {fontFamily, fontSize: 12, lineHeight: 18},
  body: {fontFamily, fontSize: 14, lineHeight: 21},
  title: {fontFamily, fontSize: 16, lineHeight: 24, fontWeight: '500'},
  dialog: {fontFamily, fontSize: 18, lineHeight: 27, fontWeight: '700'},
  section: {fontFamily, fontSize: 20, lineHeight: 30, fontWeight: '700'},
});

const styles = StyleSheet.create({
  bold: {fontWeight: '700'},
  center: {textAlign: 'center'},
  error: {marginTop: 4},
  label: {fontWeight: '500', marginBottom: 4},
});
