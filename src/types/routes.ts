import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Hand} from '../../rules/records';

export type Tabs = {
  Clients: undefined;
  Community: undefined;
  Settings: undefined;
};

export type ClientTabs = {Timeline: undefined; Images: undefined};

export type Routes = {
  SignIn: undefined;
  ServerAddress: undefined;
  Home: NavigatorScreenParams<Tabs> | undefined;
  /** Without a client, the first photo creates a draft. */
  Capture: {clientId?: string; hand?: Hand} | undefined;
  ClientEdit: {clientId?: string} | undefined;
  ClientDetail: {clientId: string};
  /** `age` starts a new event at that age. */
  EventEdit: {clientId: string; eventId?: string; age?: number};
  /** `eventId` highlights that event on the lines. */
  PalmViewer: {imageId: string; eventId?: string};
  Measure: {imageId: string; lineId?: string};
  Compare: {clientId: string; imageId?: string};
  MovePhoto: {imageId: string};
  IntakeLinks: {clientId: string};
  IntakeInbox: {clientId: string};
  PoolItem: {itemId: string};
  Uploads: undefined;
  Recovered: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
