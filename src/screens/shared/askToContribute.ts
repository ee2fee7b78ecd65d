import {confirm} from '../../context/feedback';

/** Dismissing the question keeps the photos private. */
export const askToContribute = (count: number) =>
  confirm({
    title: `Contribute ${count === 1 ? 'this photo' : `these ${count} photos`}?`,
    message:
      'This client’s palms go to the community pool. Keep a photo out if it shows a face or anything private.',
    confirmTitle: 'Contribute',
    cancelTitle: 'Keep out',
  });
