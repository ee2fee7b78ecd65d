import type * as Real from 'expo-file-system';
import {contentOf, phone} from './phone';

export class File implements Pick<
  Real.File,
  'name' | 'exists' | 'size' | 'bytes' | 'delete'
> {
  constructor(readonly uri: string) {}
  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    return contentOf(this.uri).length;
  }
  bytes = async () => new Uint8Array(contentOf(this.uri));
  delete() {
    contentOf(this.uri);
    phone.files.delete(this.uri);
  }
}

export const Paths = {
  cache: {
    list: () =>
      [...phone.files.keys()]
        .filter(uri => uri.startsWith('file:///cache/'))
        .map(uri => new File(uri) as unknown as Real.File),
  } satisfies Pick<Real.Directory, 'list'>,
};
