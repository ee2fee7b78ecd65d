import {useState, type ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Picture} from '../../components/Picture';
import {usePhotoUri} from '../../context/records';
import {sizes, themed} from '../../theme';

type Props = {
  storageKey: string | null;
  /** A file to show instead, for a photo that is not saved yet. */
  uri?: string;
  /** Shown where there is no photo. */
  icon?: IconName;
  /** Left out where the control around the photo carries the name. */
  label?: string;
  resizeMode?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** A stored photo's thumbnail. */
export function Photo({
  storageKey,
  uri: unsaved,
  icon = 'front-hand',
  label,
  resizeMode,
  style,
  children,
}: Props) {
  const styles = useStyles();
  const stored = usePhotoUri(storageKey, 'thumb');
  const [broken, setBroken] = useState<string>();
  const uri = unsaved ?? stored.data;
  const missing = Boolean(stored.error) || (Boolean(uri) && uri === broken);
  return (
    <View
      {...(label
        ? {accessible: true, role: 'img', 'aria-label': label}
        : {'aria-hidden': true})}
      style={[styles.box, style]}>
      {uri && !missing ? (
        <>
          <Picture uri={uri} fit={resizeMode} onError={() => setBroken(uri)} />
          {children}
        </>
      ) : (
        (missing || !storageKey) && (
          <Icon
            name={missing ? 'image-not-supported' : icon}
            size={28}
            tone="primaryText"
          />
        )
      )}
    </View>
  );
}

const useStyles = themed(palette => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: sizes.rowRadius,
    backgroundColor: palette.primaryTint,
  },
}));
