import {z} from 'zod';
import {
  codeSchema,
  codeSentSchema,
  emailSchema,
  signInSchema,
  tokensSchema,
} from '../../../rules/contract';
import {signedOut} from '../../http/guard';
import type {Routes} from '../../http/types';
import {accountDeleted} from '../../refusal';
import {accountFor, readPractitioner} from './accounts';
import {issueCode, redeemCode} from './codes';
import {endSignIn, identify, issueTokens, rotateTokens} from './tokens';

const config = {access: 'public'} as const;
const refreshBody = z.object({refreshToken: z.string()});

export const authRoutes: Routes = async app => {
  const {services} = app;

  app.post(
    '/auth/code',
    {
      config,
      schema: {
        summary: 'Send a sign-in code',
        body: z.object({email: emailSchema}),
        response: {200: codeSentSchema},
      },
    },
    async ({body}) => {
      await issueCode(services, body.email);
      return {delivery: services.config.mail ? 'mail' : 'terminal'} as const;
    },
  );

  app.post(
    '/auth/verify',
    {
      config,
      schema: {
        summary: 'Sign in with the code',
        body: z.object({email: emailSchema, code: codeSchema}),
        response: {200: signInSchema},
      },
    },
    async ({body}) => {
      await redeemCode(services, body.email, body.code);
      const accountId = await accountFor(services.db, body.email);
      return services.write(accountId, async write => ({
        ...(await issueTokens(write, services.now())),
        practitioner: await readPractitioner(write.db, accountId),
      }));
    },
  );

  app.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Trade a refresh token for new tokens',
        body: refreshBody,
        response: {200: tokensSchema},
      },
    },
    async ({body}) => {
      const token = await identify(services, body.refreshToken, 'refresh');
      if (token?.deleted) {
        throw accountDeleted();
      }
      const tokens =
        token &&
        (await services.write(token.accountId, write =>
          rotateTokens(write, services.now(), token),
        ));
      if (!tokens) {
        throw signedOut();
      }
      return tokens;
    },
  );

  app.post(
    '/auth/sign-out',
    {
      config,
      schema: {
        summary: 'End a sign-in',
        body: refreshBody,
        response: {200: z.object({})},
      },
    },
    async ({body}) => {
      const token = await identify(services, body.refreshToken, 'refresh');
      if (token && !token.deleted) {
        await services.write(token.accountId, write =>
          endSignIn(write, token).execute(),
        );
      }
      return {};
    },
  );
};
