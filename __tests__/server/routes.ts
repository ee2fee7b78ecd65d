import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {jpeg} from '../support/photos';
import {form, ok, startServer} from './support';

/** A server with every route that it registered, whether documented or not. */
export async function serverWithRoutes() {
  const routes = [];
  const listen = ({fastify}) =>
    fastify.addHook('onRoute', route => {
      routes.push(...[route.method].flat().map(method => ({...route, method})));
    });
  subscribe('fastify.initialization', listen);
  const server = await startServer({
    config: {addressRequestsPerMinute: 1e9, accountRequestsPerMinute: 1e9},
  });
  unsubscribe('fastify.initialization', listen);
  // A HEAD route is its GET route, with the body left off.
  return {server, routes: routes.filter(({method}) => method !== 'HEAD')};
}

/** A practitioner with one of everything, with `text` wherever text goes. */
export async function fullAccount(server, text: string) {
  const user = await server.signIn();
  const photo = await jpeg({width: 30, height: 40});
  ok(await user.put('/me', {displayName: 'Shown to clients'}));
  const client = await user.addClient({name: text, contextNotes: text});
  const face = ok(
    await user.put(`/clients/${client.id}/face`, form({}, photo)),
  );
  const image = await user.addImage(client.id, photo, {notes: text});
  const line = await user.addLine(image.id, {label: text});
  const event = await user.addEvent(client.id, {title: text, ageAtEvent: 28});
  const link = ok(
    await user.post('/intake-links', {
      clientId: client.id,
      expiresInHours: 24,
      maxImages: 6,
    }),
  );
  ok(await server.post(`/i/${link.token}/images`, form({hand: 'left'}, photo)));
  const [submission] = ok(
    await user.get(`/clients/${client.id}/submissions`),
  ).items;
  const faceKey = face.fields.facePhotoKey;
  return {user, photo, client, image, line, event, link, submission, faceKey};
}
