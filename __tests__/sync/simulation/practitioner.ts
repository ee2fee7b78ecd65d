import {bothVersions} from '../../../src/utils/versionText';
import {shownOn, type Phone} from '../support';

const textField = {
  profile: 'displayName',
  client: 'contextNotes',
  image: 'notes',
  line: 'label',
  event: 'note',
};

/** Every saved text is a unique mark such as ‹12›, and every face has its own key. */
export const marksIn = (value: unknown) =>
  [
    ...JSON.stringify(value ?? null).matchAll(
      /‹\d+›|(?<="face(?:Photo)?Key":")[^"]+/g,
    ),
  ].map(([mark]) => mark);

/** What the practitioner saved, and what they knowingly gave up. */
export const newLedger = () => ({
  count: 0,
  saved: new Set<string>(),
  givenUp: new Set<string>(),
  deleted: new Set<string>(),
});

function familyOf(root, shown) {
  const children = shown.filter(
    record => (record.clientId ?? record.palmImageId) === root.id,
  );
  return [root, ...children.flatMap(child => familyOf(child, shown))];
}

/** One person at one phone, doing one thing at a time. */
export function practitioner(ledger, random) {
  let form = null;
  let deleting = false;
  const deletedHere = new Set<string>();
  const giveUp = value =>
    marksIn(value).forEach(mark => ledger.givenUp.add(mark));

  /** A save counts once it has resolved. One that fails must change nothing. */
  async function write(save: (mark: string) => Promise<unknown>, replaced?) {
    const mark = `‹${++ledger.count}›`;
    await save(mark);
    ledger.saved.add(mark);
    giveUp(replaced);
  }

  async function remove(phone: Phone, {kind, id}) {
    const seen = await phone.sync.prepareRemoval(kind, id);
    const shown = await shownOn(phone);
    const record = shown.find(each => each.id === id);
    if (!record) {
      return;
    }
    const family = familyOf(record, shown);
    // Without an answer the deletion may still arrive.
    const removed = await phone.sync.remove(kind, id, seen).catch(() => null);
    if (removed !== false) {
      giveUp(family);
    }
    if (removed) {
      ledger.deleted.add(id);
      deletedHere.add(id);
    }
  }

  function actions(phone: Phone, shown) {
    const any = (...kinds) =>
      random.pick(shown.filter(({kind}) => kinds.includes(kind)));
    const [client, image] = [any('client'), any('image')];
    const {records} = phone;
    return {
      addClient: () => write(contextNotes => phone.addClient({contextNotes})),
      capture: () => write(notes => records.addPhoto(phone.photo({notes}))),
      addImage: () =>
        client && write(notes => phone.addImage(client.id, {notes})),
      addEvent: () =>
        client && write(note => phone.addEvent(client.id, {note})),
      addLine: () => image && write(label => phone.addLine(image.id, {label})),
      openForm: () => (form = any(...Object.keys(textField))),
      move: () => image && phone.edit('image', image.id, {clientId: client.id}),
      turn: () => image && records.replacePhoto(image.id, phone.photo()),
      async setFace() {
        if (client) {
          const {facePhotoKey} = client;
          // A kill can come between the commit and the reply.
          giveUp({facePhotoKey});
          await records.setFace(
            client.id,
            random.below(4) ? phone.photo() : null,
          );
          const after = await records.get('client', client.id);
          marksIn({facePhotoKey: after.facePhotoKey}).forEach(mark =>
            ledger.saved.add(mark),
          );
        }
      },
      async settle() {
        const record = random.pick(shown.filter(each => each.conflicts.length));
        if (record) {
          const {id, values} = random.pick(record.conflicts);
          const both =
            record.kind !== 'profile' && bothVersions(record, values);
          const taken =
            both || (values.facePhotoKey ? {} : random.pick([values, {}]));
          await records.settle(record.kind, record.id, id, taken);
          if (!both) {
            giveUp(taken === values ? record[Object.keys(values)[0]] : values);
            giveUp(
              'facePhotoKey' in taken && {facePhotoKey: record.facePhotoKey},
            );
          }
        }
      },
      remove() {
        const record = any('client', 'image', 'line', 'event');
        if (record) {
          deleting = true;
          remove(phone, record)
            .catch(() => {})
            .finally(() => (deleting = false));
        }
      },
    };
  }

  const odds = {
    addClient: 1,
    capture: 1,
    addImage: 2,
    addEvent: 2,
    addLine: 2,
    openForm: 12,
    move: 2,
    turn: 1,
    setFace: 2,
    settle: 3,
    remove: 4,
  };

  return {
    deletedHere,
    isDeleting: () => deleting,
    async act(phone: Phone) {
      if (deleting) {
        return;
      }
      if (form) {
        const opened = form;
        const name = textField[opened.kind];
        form = null;
        await write(
          mark => phone.edit(opened.kind, opened.id, {[name]: mark}, opened),
          opened[name],
        );
      } else {
        await actions(phone, await shownOn(phone))[random.weighted(odds)]();
      }
    },
  };
}
