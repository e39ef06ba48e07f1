import type { Schemas } from '@/shared/api';

import { defineHandler, defineState, Refusal } from '../define';
import { buildPendingUser } from '../factories';
import { bank, verifyPin } from '../state';

export const ONE_TIME_CODE = '731904';
const CODE_SENT = { expiresInSeconds: 300, resendAfterSeconds: 60 };

export const identity = defineState(() => ({
  isPhoneRegistered: true,
  unverifiedEmail: null as string | null,
  closureBlockers: [] as Schemas['ClosureBlockerResponse'][],
  devices: [
    {
      id: 'device-1',
      name: 'Moto G54',
      createdAt: '2026-10-01T12:00:00Z',
      lastSeenAt: '2027-01-05T12:00:00Z',
      isCurrent: true,
    },
    {
      id: 'device-2',
      name: 'iPhone 11',
      createdAt: '2026-11-01T12:00:00Z',
      lastSeenAt: '2026-12-24T15:30:00Z',
      isCurrent: false,
    },
  ],
}));

const buildSession = () => ({ accessToken: 'access-token', refreshToken: 'refresh-token', user: bank.user });

function updateUser(changes: Partial<Schemas['UserResponse']>): Schemas['UserResponse'] {
  bank.user = { ...bank.user, ...changes };
  return bank.user;
}

export const handlers = [
  defineHandler('post', '/auth/code', ({ body }) => ({
    ...CODE_SENT,
    phone: `+55${body.phone.replace(/\D/g, '').slice(-11)}`,
  })),
  defineHandler('post', '/auth/verify', ({ body }) => {
    if (body.code !== ONE_TIME_CODE) throw new Refusal(401, 'wrong_code', 'Código incorreto.');
    return { verificationToken: 'verification-token', isRegistered: identity.isPhoneRegistered };
  }),
  defineHandler('post', '/auth/pin', ({ body }) => {
    verifyPin(body.pin);
    return buildSession();
  }),
  defineHandler('post', '/auth/sign-out', () => undefined),
  defineHandler('post', '/registration', ({ form }) => {
    bank.user = buildPendingUser({ name: form.name });
    return buildSession();
  }),
  defineHandler('post', '/registration/resubmission', () =>
    updateUser({ status: 'pending_review', rejectReason: null }),
  ),
  defineHandler('post', '/recovery', () => undefined),
  defineHandler('patch', '/me', ({ body: { address, language } }) =>
    updateUser({
      address: address ? { complement: null, ...address } : bank.user.address,
      language: language ?? bank.user.language,
    }),
  ),
  defineHandler('post', '/me/pin', ({ body }) => {
    verifyPin(body.pin);
    bank.pin = body.newPin;
    return undefined;
  }),
  defineHandler('post', '/me/email', ({ body }) => {
    identity.unverifiedEmail = body.email;
    return CODE_SENT;
  }),
  defineHandler('post', '/me/email/verify', ({ body }) => {
    if (body.code !== ONE_TIME_CODE) throw new Refusal(422, 'wrong_email_code', 'Código incorreto.');
    return updateUser({ email: identity.unverifiedEmail });
  }),
  defineHandler('delete', '/me/email', () => updateUser({ email: null })),
  defineHandler('get', '/me/devices', () => ({ items: identity.devices })),
  defineHandler('delete', '/me/devices/{device_id}', ({ path }) => {
    identity.devices = identity.devices.filter(({ id }) => id !== path.device_id);
    return undefined;
  }),
  defineHandler('get', '/me/closure', () => ({ blockers: identity.closureBlockers })),
  defineHandler('post', '/me/closure', ({ body }) => {
    verifyPin(body.pin);
    if (identity.closureBlockers.length > 0) throw new Refusal(409, 'account_not_closable', 'Ainda há pendências.');
    return undefined;
  }),
];
