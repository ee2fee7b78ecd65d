import {randomUUID} from 'node:crypto';
import {recordPaths, signInSchema, type Row} from '../../rules/contract';
import type {Editable} from '../../rules/records';
import type {Product} from './product';

function photoForm(record: object, photo: Uint8Array) {
  const form = new FormData();
  form.set('record', JSON.stringify(record));
  form.set('file', new Blob([photo.slice()]), 'photo.jpg');
  return form;
}

/** Signs in over the API, to fill an account and to see what the server holds. */
export async function openAccount(product: Product, email: string) {
  let authorization = '';

  /** Resolves with the reply's JSON, and throws on any refusal. */
  async function call<Reply = unknown>(
    method: string,
    route: string,
    body?: object,
  ) {
    const json = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(product.url + route, {
      method,
      headers: {
        authorization,
        ...(json && {'content-type': 'application/json'}),
      },
      body: json ? JSON.stringify(body) : body,
    });
    const text = await reply.text();
    if (!reply.ok) {
      throw new Error(`${method} ${route}: ${reply.status} ${text}`);
    }
    return (text ? JSON.parse(text) : null) as Reply;
  }

  const code = await product.codeFor(email, () =>
    call('POST', '/auth/code', {email}),
  );
  const {accessToken} = signInSchema.parse(
    await call('POST', '/auth/verify', {email, code}),
  );
  authorization = `Bearer ${accessToken}`;

  async function create(kind: keyof typeof recordPaths, body: object) {
    const id: string = randomUUID();
    await call('PUT', `${recordPaths[kind]}/${id}`, body);
    return id;
  }

  return {
    authorization,
    call,
    addClient: (fields: Partial<Editable<'client'>> = {}) =>
      create('client', fields),
    addEvent: (fields: Partial<Editable<'event'>>) => create('event', fields),
    addLine: (fields: Partial<Editable<'line'>>) => create('line', fields),
    addImage: (fields: Partial<Editable<'image'>>, photo: Uint8Array) =>
      create('image', photoForm(fields, photo)),
    /** Every live row of a kind, as the server has it. */
    async rows<K extends Row['kind']>(kind: K) {
      const rows: Row[] = [];
      for (let page = {cursor: 0, more: true}; page.more;) {
        const next = await call<typeof page & {rows: Row[]}>(
          'GET',
          `/sync?after=${page.cursor}`,
        );
        rows.push(...next.rows);
        page = next;
      }
      return rows.filter(
        (row): row is Extract<Row, {kind: K; deleted: false}> =>
          row.kind === kind && !row.deleted,
      );
    },
  };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
