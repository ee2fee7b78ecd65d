import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ServerAddressScreen} from '../../src/screens/auth/ServerAddressScreen';
import {SignInScreen} from '../../src/screens/auth/SignInScreen';
import {serverAddressSchema} from '../../src/utils/serverAddress';
import {codeFor, press, startApp} from './support';

const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('a wrong code gets its message, and a pasted right one signs in', async () => {
  const app = await startApp({signedIn: false});
  app.show(SignInScreen);
  await type('E-mail', 'asha');
  await press('Send code');
  await screen.findByText(/Enter an e-mail address such as/);

  await type('E-mail', ` ${app.email.toUpperCase()} `);
  await press('Send code');
  await screen.findByText(/look for the code .* in its terminal/);
  const code = codeFor(app.email);
  await type('Code', code === '000000' ? '111111' : '000000');
  await press('Sign in');
  await screen.findByText(/code is wrong|wrong or|not right/i);

  await type('Code', ` ${code.slice(0, 3)} ${code.slice(3)}`);
  await press('Sign in');
  await waitFor(() =>
    expect(app.account.session.getState()).toMatchObject({
      status: 'signedIn',
      email: app.email,
    }),
  );
});

test('an unreachable server says so, and the address stays typed', async () => {
  const app = await startApp({signedIn: false});
  app.setOnline(false);
  app.show(SignInScreen);
  await type('E-mail', app.email);
  await press('Send code');
  await screen.findByText(/Can’t reach the server/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(app.email);
});

test('a server address is saved only once a server answers there', async () => {
  const app = await startApp({signedIn: false});
  const url = process.env.TEST_SERVER_URL;
  const {hasLeft} = app.show(ServerAddressScreen);
  await screen.findByDisplayValue(url);
  app.setOnline(false);
  await press('Save');
  await screen.findByText(/No Palmistry server answered/);
  expect(app.disk.settings.get('server')).toBeUndefined();

  app.setOnline(true);
  await type('Server address', ` ${url}/?/settings `);
  await press('Save');
  await waitFor(() => expect(hasLeft()).toBe(true));
  expect(app.disk.settings.get('server')).toBe(url);
});

test('release builds take a bare host as https and refuse http', () => {
  const schema = serverAddressSchema(false);
  expect(schema.parse('records.example.com/')).toBe(
    'https://records.example.com',
  );
  expect(schema.parse('Https://example.com:8443')).toBe(
    'https://example.com:8443',
  );
  expect(() => schema.parse('http://example.com')).toThrow(
    /must start with https/,
  );
  expect(() => schema.parse('')).toThrow(/Enter an address/);
});
