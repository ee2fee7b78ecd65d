import {Suspense, type ReactElement} from 'react';
import {Recoverable} from '../components/Recoverable';
import {Loading} from '../components/States';

/** A crash or a slow load stays within its screen. */
export const screenLayout = ({children}: {children: ReactElement}) => (
  <Recoverable>
    <Suspense fallback={<Loading />}>{children}</Suspense>
  </Recoverable>
);
