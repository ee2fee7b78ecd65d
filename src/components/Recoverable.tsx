import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {ErrorCard} from './States';

/** Shows a crash below it as a card with a retry. Nothing is reported anywhere. */
export const Recoverable = ({children}: {children: ReactNode}) => (
  <ErrorBoundary
    fallbackRender={({error, resetErrorBoundary}) => (
      <ErrorCard error={error} onRetry={resetErrorBoundary} />
    )}>
    {children}
  </ErrorBoundary>
);
