import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';

import { buildCharge, buildPixKey, pix, receivePayment } from '@test/fake-api/handlers/pix';
import {
  advanceTime,
  buildBlockedUser,
  buildPendingUser,
  emitRefetch,
  fakeApi,
  pressButton,
  renderApp,
  setOnline,
} from '@test/index';

import { getDisplayedCode, REUSABLE_CODE } from './displayed-code';

jest.mock('expo-clipboard');
jest.mock('expo-haptics');

const PAID_HEADING = { name: 'Pix recebido' };
const UNCONFIRMABLE_TEXT = 'Sem conexão para confirmar pagamentos';

describe('Receive', () => {
  it('shows the cached QR code offline on its first opening', async () => {
    await renderApp({ isOnline: false });

    await pressButton('Receber');

    expect(await screen.findByText(UNCONFIRMABLE_TEXT)).toBeOnTheScreen();
    expect(getDisplayedCode()).toBe(REUSABLE_CODE);
    expect(screen.getByRole('button', { name: 'Definir valor' })).toBeDisabled();
  });

  it('says that payments cannot be confirmed when polling fails on a weak connection', async () => {
    await renderApp({ route: '/receive' });
    fakeApi.fail('get', '/pix/activity', 'timeout');

    await advanceTime(5_000);

    expect(await screen.findByText(UNCONFIRMABLE_TEXT)).toBeOnTheScreen();
  });

  it.each([
    ['Copiar código', REUSABLE_CODE],
    ['Copiar chave Pix (11) 98765-4321', '+5511987654321'],
  ])('copies with "%s"', async (buttonName, expected) => {
    await renderApp({ route: '/receive' });

    await pressButton(buttonName);

    expect(setStringAsync).toHaveBeenLastCalledWith(expected);
  });

  it('shares the code as text', async () => {
    const { services } = await renderApp({ route: '/receive' });

    await pressButton('Compartilhar');
    await pressButton('Enviar copia e cola');

    expect(services.sharing.shareText).toHaveBeenCalledWith(REUSABLE_CODE);
  });

  it('shares the code as an image', async () => {
    const { services } = await renderApp({ route: '/receive' });

    await pressButton('Compartilhar');
    await pressButton('Enviar imagem');

    expect(services.sharing.shareViewAsImage).toHaveBeenCalledTimes(1);
  });

  it('turns into the paid state on the socket event', async () => {
    await renderApp({ route: '/receive' });

    receivePayment({ amountCents: 4_800 });
    await emitRefetch('pix');

    expect(await screen.findByRole('heading', PAID_HEADING)).toBeOnTheScreen();
    expect(screen.getByText('R$ 48,00')).toBeOnTheScreen();
    expect(screen.getByText('João Pereira')).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenLastCalledWith('success');
  });

  it('turns into the paid state by polling when the event is lost', async () => {
    await renderApp({ route: '/receive' });

    receivePayment();
    await advanceTime(5_000);

    expect(await screen.findByRole('heading', PAID_HEADING)).toBeOnTheScreen();
  });

  it('does not confirm the same payment twice', async () => {
    await renderApp({ route: '/receive' });
    receivePayment();
    await emitRefetch('pix');

    await pressButton('Receber outro');
    await advanceTime(10_000);

    expect(screen.queryByRole('heading', PAID_HEADING)).not.toBeOnTheScreen();
  });

  it.each([-3_600_000, 0, 3_600_000])(
    'confirms only what arrived after opening offline, with the clock off by %i ms',
    async (clockOffsetMs) => {
      pix.clockOffsetMs = clockOffsetMs;
      await renderApp({ isOnline: false });
      receivePayment({ payerName: 'Cliente Anterior' });
      await advanceTime(1_000);
      await pressButton('Receber');
      await advanceTime(1_000);
      receivePayment({ payerName: 'Helena Ribeiro' });

      await setOnline(true);

      expect(await screen.findByText('Helena Ribeiro')).toBeOnTheScreen();
      expect(screen.queryByText('Cliente Anterior')).not.toBeOnTheScreen();
    },
  );

  it('counts the open charges', async () => {
    pix.charges = [buildCharge(), buildCharge(), buildCharge({ status: 'paid' })];

    await renderApp({ route: '/receive' });

    expect(await screen.findByText('2 aguardando pagamento')).toBeOnTheScreen();
  });

  it.each([
    ['no key', [], 'Você está sem chave Pix'],
    ['a key being registered', [buildPixKey({ isActive: false, brCode: null })], 'Estamos criando sua chave'],
  ])('explains the missing QR code with %s', async (_name, keys, expected) => {
    pix.keys = keys;

    await renderApp({ route: '/receive' });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['pending', buildPendingUser()],
    ['blocked', buildBlockedUser()],
  ])('shows no QR code to a %s user', async (_name, user) => {
    await renderApp({ route: '/receive', user });

    expect(getDisplayedCode()).toBeUndefined();
  });

  it('loads again after an error', async () => {
    const restoreRoute = fakeApi.fail('get', '/pix/keys');
    await renderApp({ route: '/receive' });
    await advanceTime(2_000);
    restoreRoute();

    await pressButton('Tentar de novo');

    expect(await screen.findByRole('img', { name: 'QR code do Pix' })).toBeOnTheScreen();
  });
});
