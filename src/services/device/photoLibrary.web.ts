import type {PhotoLibrary, PickedFile} from './photo.types';

const asPicked = (file: File): PickedFile => ({
  name: file.name,
  uri: URL.createObjectURL(file),
  bytes: async () => new Uint8Array(await file.arrayBuffer()),
});

function chooseFiles(attributes: Record<string, string>) {
  const input = document.createElement('input');
  Object.entries({type: 'file', hidden: '', ...attributes}).forEach(
    ([name, value]) => input.setAttribute(name, value),
  );
  // Safari sends no events to an input outside the document.
  document.body.append(input);
  return new Promise<PickedFile[]>(resolve => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map(asPicked));
      input.remove();
    };
    input.click();
  });
}

export const photoLibrary: PhotoLibrary = {
  pick: several =>
    chooseFiles({
      accept: 'image/*,.heic,.heif',
      ...(several && {multiple: ''}),
    }),
  shoot: () => chooseFiles({accept: 'image/*', capture: 'environment'}),
  release: files => files.forEach(({uri}) => URL.revokeObjectURL(uri)),
};
