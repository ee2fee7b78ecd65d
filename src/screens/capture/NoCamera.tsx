import {Button} from '../../components/Button';
import {Page} from '../../components/Page';
import {StateCard} from '../../components/States';
import {cameraSettings} from '../../context/camera';

type Props = {denied: boolean; onLibrary: () => void; onRetry: () => void};

export function NoCamera({denied, onLibrary, onRetry}: Props) {
  const {open, advice = 'Allow it in Settings.'} = cameraSettings;
  return (
    <Page>
      <StateCard
        icon="no-photography"
        message={
          denied
            ? `Camera access is off. ${advice}`
            : 'The camera could not start. Another app may be using it, or this device has none.'
        }
        action={{title: 'Choose from library', onPress: onLibrary}}
      />
      {denied && open ? (
        <Button
          kind="clear"
          icon="settings"
          title="Open settings"
          onPress={open}
        />
      ) : (
        <Button
          kind="clear"
          icon="refresh"
          title="Try again"
          onPress={onRetry}
        />
      )}
    </Page>
  );
}
