import {firstDay, precisionOf} from '../rules/dates';
import {fateCrossings, pathOf, presetScale} from '../rules/geometry';
import type {Account} from '../scripts/support/account';
import {drawPalm, palmWidth, tracedPoints, type Drawing} from './drawnPalm';
import {sampleClients, type SampleClient} from './samplePractice';

export const demoEmail = 'demo@example.com';

const thisYear = new Date().getFullYear();
const dateAgo = (years: number, rest: string) =>
  [thisYear - years, rest].filter(Boolean).join('-');
const cloths = ['#26414f', '#3b3355', '#2f4a3a', '#4a2f36'];

async function addLines(
  account: Account,
  palmImageId: string,
  drawing: Drawing,
) {
  const traced = (['life', 'head', 'heart', 'fate'] as const).map(lineType => {
    const points = tracedPoints(lineType, drawing);
    return {lineType, points, path: pathOf(points, {width: 3, height: 4})};
  });
  for (const {lineType, points, path} of traced) {
    const scale = presetScale(
      lineType === 'fate' ? 'cheiro' : 'even',
      lineType,
      fateCrossings(path, traced),
    );
    const timelineEnabled =
      lineType === 'life' || (lineType === 'fate' && drawing.fate > 0.9);
    await account.addLine({
      palmImageId,
      lineType,
      points,
      timelineEnabled,
      ...(timelineEnabled && scale),
    });
  }
}

async function addClient(
  account: Account,
  sample: SampleClient,
  index: number,
) {
  const {name, age, contextNotes, skin, visits, events} = sample;
  const moments = visits.map(
    visit => `${dateAgo(visit.yearsAgo, visit.monthAndDay)}T11:00:00+05:30`,
  );
  const clientId = await account.addClient({
    name,
    contextNotes,
    createdAt: moments[0],
    // No Indian mobile number starts with 5.
    ...(age && {
      phone: `+91 55501 0000${index}`,
      birthDate: dateAgo(age, '01-02'),
      dominantHand: 'right',
    }),
  });
  for (const [number, {fate, notes}] of visits.entries()) {
    for (const hand of name
      ? (['left', 'right'] as const)
      : (['right'] as const)) {
      const drawing = {
        hand,
        skin,
        fate,
        cloth: cloths[(number + index) % cloths.length] ?? 'black',
      };
      const when = {takenAt: moments[number], createdAt: moments[number]};
      const details = name
        ? {
            hand,
            notes: hand === 'right' ? notes : '',
            reference: palmWidth(drawing),
          }
        : {};
      const imageId = await account.addImage(
        {clientId, ...when, ...details},
        await drawPalm(drawing),
      );
      if (name) {
        await addLines(account, imageId, drawing);
      }
    }
  }
  for (const [yearsAgo, rest, type, title, note] of events) {
    const date = dateAgo(yearsAgo, rest);
    await account.addEvent({
      clientId,
      type,
      title,
      note,
      date: firstDay(date),
      datePrecision: precisionOf(date),
      createdAt: moments.at(-1),
    });
  }
}

/** Fills an account through the API, as a phone would. */
export async function seedDemo(account: Account) {
  await account.call('PUT', '/me', {displayName: 'Sample practice'});
  await Promise.all(
    sampleClients.map((sample, index) => addClient(account, sample, index)),
  );
}
