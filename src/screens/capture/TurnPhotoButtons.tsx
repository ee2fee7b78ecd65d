import {Button, ButtonRow} from '../../components/Button';
import {useTask} from '../../context/feedback';
import {useChildren, usePhotoUri} from '../../context/records';
import {useServices} from '../../context/services';
import {useIsDictating} from '../../context/useDictation';
import {usePhotoPicker} from '../../context/usePhotoPicker';
import type {PalmImage} from '../../types/records';

type Props = {image: PalmImage; onReplaced: (imageId: string) => void};

/** Shown only until the photo has lines, whose points belong to its pixels as they are. */
export function TurnPhotoButtons({image, onReplaced}: Props) {
  const {records} = useServices();
  const {turn} = usePhotoPicker();
  const {run, busy} = useTask('The photo was not changed');
  const dictating = useIsDictating();
  const lines = useChildren('line', image.id).data;
  const uri = usePhotoUri(image.storageKey, 'full').data;
  if (lines?.length !== 0) {
    return null;
  }

  const {takenAt, dateGuessed} = image;
  const action = (how: 'rotate' | 'mirror') => ({
    kind: 'outline' as const,
    disabled: busy || dictating || !uri,
    onPress: () =>
      run(async () => {
        const photo = await turn(
          uri!,
          {takenAt, dateGuessed, source: 'library'},
          how,
        );
        onReplaced(await records.replacePhoto(image.id, photo));
      }),
  });
  return (
    <ButtonRow>
      <Button title="Rotate" icon="rotate-right" {...action('rotate')} />
      <Button title="Mirror" icon="flip" {...action('mirror')} />
    </ButtonRow>
  );
}
