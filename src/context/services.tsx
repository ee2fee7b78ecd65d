import {
  notifyManager,
  QueryCache,
  QueryClient,
  QueryClientProvider,
  useQuery,
} from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import {createServices, type Services} from '../services';
import {platform} from '../services/device/platform';

const ServicesContext = createContext<Services | null>(null);

export const useServices = () => useContext(ServicesContext)!;

/** Queries under this key read the local database, and follow its every change. */
export const LOCAL = 'local';

// Answers that arrive together, such as a screenful of thumbnails, share one render.
const answers: (() => void)[] = [];
const announce = () => answers.splice(0).forEach(notify => notify());
notifyManager.setScheduler(notify => {
  if (answers.push(notify) === 1) {
    setTimeout(announce);
  }
});

const createQueryClient = () =>
  new QueryClient({
    queryCache: new QueryCache({
      // Waiting for company would cost an urgent answer a frame.
      onSuccess(_, {meta}) {
        if (meta?.urgent) {
          announce();
        }
      },
    }),
    defaultOptions: {
      // Nothing outlives its screen, so a form never opens on an old copy.
      queries: {
        gcTime: 0,
        retry: false,
        networkMode: 'always',
        refetchOnWindowFocus: false,
      },
      mutations: {gcTime: 0, networkMode: 'always'},
    },
  });

/** There is one database connection, however often the provider is mounted. */
let ownServices: Services | undefined;

export function ServicesProvider({
  services = (ownServices ??= createServices(platform)),
  children,
}: {
  services?: Services;
  children: ReactNode;
}) {
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () =>
      services.records.subscribe(() =>
        queryClient.invalidateQueries({queryKey: [LOCAL]}),
      ),
    [services, queryClient],
  );
  useEffect(() => services.watchConnection(), [services]);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

/** Opens the database and takes up the stored sign-in. */
export function useStartUp() {
  const {account} = useServices();
  return useQuery({
    queryKey: ['start-up'],
    queryFn: () => account.start().then(() => true),
    staleTime: Infinity,
  });
}
