import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  act,
  configure,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {useFeedback} from '../../../src/context/feedback';
import {ServicesProvider} from '../../../src/context/services';
import {FeedbackLayer} from '../../../src/screens/shared/FeedbackLayer';
import {createServices} from '../../../src/services';
import {PaletteProvider} from '../../../src/theme';
import {newDisk, preparedPhoto, testPlatform} from '../../support/platform';
import {tinyJpeg} from '../../support/tinyJpeg';

configure({asyncUtilTimeout: 20_000});

// Queries settle and sync runs whenever SQLite and the server answer, which no `act` can enclose.
const report = console.error;
console.error = (...args) =>
  /not wrapped in act/.test(String(args[0])) || report(...args);

const Stack = createNativeStackNavigator();
const Blank = () => null;
const running = [];

afterEach(async () => {
  await Promise.all(running.splice(0).map(services => services.sync.stop()));
  act(() => useFeedback.setState({questions: [], toast: null}));
});

export const codeFor = (email: string) =>
  readFileSync(process.env.TEST_SERVER_LOG, 'utf8')
    .split('\n')
    .findLast(line => line.startsWith(`Sign-in code for ${email}: `))
    ?.slice(-6);

export const press = async (name: string | RegExp, role = 'button') =>
  userEvent.press(await screen.findByRole(role, {name}));

/** The real services on a fresh device, signed in to the real server. The same e-mail gives a second device. */
export async function startApp({
  email = `${randomUUID()}@example.com`,
  signedIn = true,
  disk = newDisk(),
} = {}) {
  const device = testPlatform(disk, process.env.TEST_SERVER_URL);
  const services = createServices(device.platform);
  const {account, records, sync} = services;
  running.push(services);
  await account.start();
  if (signedIn && account.session.getState().status !== 'signedIn') {
    await account.sendCode(email);
    await account.signIn(email, codeFor(email));
    await sync.flush();
  }

  const photo = (fields = {}) => preparedPhoto(disk, tinyJpeg, fields);
  const adder =
    kind =>
    async (fields = {}) => {
      const id = randomUUID();
      await records.save({kind, id, fields});
      return id;
    };

  /** Renders anything inside the app's providers. */
  const renderInside = children =>
    render(
      <PaletteProvider dark={false}>
        <ServicesProvider services={services}>{children}</ServicesProvider>
        <FeedbackLayer />
      </PaletteProvider>,
    );

  return {
    ...services,
    email,
    disk,
    device,
    photo,
    addClient: adder('client'),
    addEvent: adder('event'),
    addLine: adder('line'),
    addImage: async (clientId: string, {hand, ...fields} = {}) =>
      (await records.addPhoto(photo(fields), {clientId, hand})).imageId,
    setOnline: (online: boolean) => act(() => device.setOnline(online)),
    renderInside,

    /** Renders one screen on top of a blank one. `went` lists the other routes that it navigates to. */
    show(Screen, params = {}, name = 'Tested') {
      const navigation = createNavigationContainerRef();
      const went = [];
      const view = renderInside(
        <NavigationContainer
          ref={navigation}
          initialState={{routes: [{name: 'Previous'}, {name, params}]}}
          onUnhandledAction={({payload}) =>
            went.push({name: payload?.name, params: payload?.params})
          }>
          <Stack.Navigator>
            <Stack.Screen name="Previous" component={Blank} />
            <Stack.Screen name={name} component={Screen} />
          </Stack.Navigator>
        </NavigationContainer>,
      );
      const hasLeft = () => navigation.getCurrentRoute()?.name === 'Previous';
      return {...view, navigation, went, hasLeft};
    },
  };
}
