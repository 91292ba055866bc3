import { accountRoutes } from '@earlybell/domain/contract/accounts';
import { endpoint } from '../http/endpoint';
import { editProfile, readProfile } from './profile';
import { register, resendCode } from './register';
import { confirmReset, requestReset } from './reset-password';
import { signOut } from './sessions';
import { signIn } from './sign-in';
import { verifyRegistration } from './verify-registration';

export const accountEndpoints = [
  endpoint(accountRoutes.register, ({ context, body, address }) =>
    register(context, body, address),
  ),
  endpoint(accountRoutes.resendCode, ({ context, body }) =>
    resendCode(context, body.registrationId),
  ),
  endpoint(accountRoutes.verify, ({ context, body, address }) =>
    verifyRegistration(context, body, address),
  ),
  endpoint(accountRoutes.signIn, ({ context, body, address }) => signIn(context, body, address)),
  endpoint(accountRoutes.requestReset, ({ context, body }) => requestReset(context, body.email)),
  endpoint(accountRoutes.confirmReset, ({ context, body, address }) =>
    confirmReset(context, body, address),
  ),
  endpoint(accountRoutes.me, ({ context, caller }) => readProfile(context.db, caller.id)),
  endpoint(accountRoutes.editProfile, ({ context, caller, body }) =>
    editProfile(context.db, caller.id, body),
  ),
  endpoint(accountRoutes.signOut, ({ context, caller }) => signOut(context, caller)),
];
