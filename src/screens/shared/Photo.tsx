import {useDeferredValue, useState, type ReactNode} from 'react';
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

type ContentProps = Omit<Props, 'label' | 'style'>;

const Absent = ({icon}: {icon: IconName}) => (
  <Icon name={icon} size={28} tone="primaryText" />
);

function Found({storageKey, uri: unsaved, resizeMode, children}: ContentProps) {
  const stored = usePhotoUri(storageKey, 'thumb');
  const [broken, setBroken] = useState<string>();
  const uri = unsaved ?? stored.data;
  if (uri ? uri === broken : stored.error) {
    return <Absent icon="image-not-supported" />;
  }
  return (
    uri && (
      <>
        <Picture uri={uri} fit={resizeMode} onError={() => setBroken(uri)} />
        {children}
      </>
    )
  );
}

/** The file is looked for after the text around it has been drawn. */
function Content({icon = 'front-hand', ...photo}: ContentProps) {
  const wanted = photo.uri ?? photo.storageKey;
  const due = useDeferredValue(wanted, null) === wanted;
  return wanted ? due && <Found {...photo} /> : <Absent icon={icon} />;
}

/** A stored photo's thumbnail. */
export function Photo({label, style, ...content}: Props) {
  const styles = useStyles();
  return (
    <View
      {...(label
        ? {accessible: true, role: 'img', 'aria-label': label}
        : {'aria-hidden': true})}
      style={[styles.box, style]}>
      <Content {...content} />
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
