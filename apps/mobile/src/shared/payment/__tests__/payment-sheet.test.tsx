import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  advanceTime,
  bank,
  emitRefetch,
  enterPin,
  fakeApi,
  launchApp,
  pressButton,
  Refusal,
  setOnline,
  TEST_PIN,
} from '@test/index';
import { debitAccount } from '@test/fake-api/state';
import { screen } from '@testing-library/react-native';

import { buildRoutes, openReview, renderPayment } from './example-payment';

const WRONG_PIN = '000111';
const DOUBLE_TAP_INTERVAL_MS = 400;
const limitRefusal = new Refusal(422, 'limit_exceeded', 'Acima do seu limite.');

const getIdempotencyKeys = () => fakeApi.getIdempotencyKeys('post', '/p2p');
const getBalanceCents = () => bank.accounts[0].balanceCents;

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function reopenReview() {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton('Continuar');
}

describe('review', () => {
  it('shows the source, the fee and what remains', async () => {
    await renderPayment({ balanceCents: 10_000 });

    await openReview('3000');

    for (const text of ['Enviar para João Pereira', 'Conta principal', 'Grátis', 'R$ 70,00']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('pays and opens the receipt', async () => {
    await renderPayment({ balanceCents: 10_000 });
    await openReview('3000');

    await enterPin();

    expect(await screen.findByText('Comprovante')).toBeOnTheScreen();
    expect(getBalanceCents()).toBe(7_000);
  });

  it('hands the result to onPaid instead of opening the receipt', async () => {
    const onPaid = jest.fn();
    await renderPayment({}, { onPaid });
    await openReview();

    await enterPin();

    expect(onPaid).toHaveBeenCalledWith(expect.objectContaining({ status: 'completed' }));
    expect(screen.queryByText('Comprovante')).toBeNull();
  });

  it('stores the key without the PIN before the response arrives', async () => {
    fakeApi.delay('post', '/p2p');
    await renderPayment();
    await openReview();

    await enterPin();

    expect(await readStorage()).toContain(getIdempotencyKeys()[0]);
    expect(await readStorage()).not.toContain(TEST_PIN);
  });

  it("does not report the payment's own debit as a shortfall", async () => {
    fakeApi.delay('post', '/p2p');
    await renderPayment({ balanceCents: 3_000 });
    await openReview('3000');
    await enterPin();

    debitAccount(3_000);
    await emitRefetch('accounts');
    await advanceTime(100);

    expect(screen.queryByText('Nada saiu da sua conta')).toBeNull();
  });

  it('replaces the keypad when the connection is lost', async () => {
    await renderPayment();
    await openReview();

    await setOnline(false);

    expect(screen.queryByTestId('pin-keypad')).toBeNull();
  });
});

describe('wrong PIN', () => {
  async function enterWrongPins(attemptCount: number) {
    await renderPayment();
    await openReview();
    for (let attempt = 0; attempt < attemptCount; attempt += 1) await enterPin(WRONG_PIN);
  }

  it('shows the attempts remaining', async () => {
    await enterWrongPins(1);

    expect(screen.getByText('Senha incorreta. Restam 4 tentativas.')).toBeOnTheScreen();
  });

  it('keeps the key for the next attempt', async () => {
    await enterWrongPins(2);

    expect(getIdempotencyKeys()[1]).toBe(getIdempotencyKeys()[0]);
  });

  it('counts the lock down after the fifth attempt', async () => {
    await enterWrongPins(5);

    await advanceTime(61_000);

    expect(screen.getByText(/Tente de novo em 28:5\d/)).toBeOnTheScreen();
    expect(screen.queryByTestId('pin-keypad')).toBeNull();
  });

  it('accepts the PIN again when the lock ends', async () => {
    await enterWrongPins(5);

    jest.setSystemTime(Date.now() + 30 * 60 * 1000);
    await advanceTime(1_000);
    await enterPin();

    expect(await screen.findByText('Comprovante')).toBeOnTheScreen();
  });
});

describe('refusal', () => {
  beforeEach(() => fakeApi.failNext('post', '/p2p', limitRefusal));

  it("shows the server's message", async () => {
    await renderPayment();
    await openReview();

    await enterPin();

    expect(screen.getByText('Acima do seu limite.')).toBeOnTheScreen();
  });

  it('uses a new key for the next review', async () => {
    await renderPayment();
    await openReview();
    await enterPin();
    await pressButton('Entendi');

    await reopenReview();
    await enterPin();

    expect(new Set(getIdempotencyKeys()).size).toBe(2);
  });

  it('closes the sheet when the feature handles the code', async () => {
    await renderPayment({}, { onRefusal: (error) => error.code === 'limit_exceeded' });
    await openReview();

    await enterPin();

    expect(screen.queryByText('Enviar para João Pereira')).toBeNull();
  });
});

describe('no response', () => {
  async function payWithoutResponse(failure: 'timeout' | 'lostResponse' | 'serverError') {
    fakeApi.failNext('post', '/p2p', failure);
    const restoreLookup = fakeApi.fail('get', '/payments/{idempotency_key}', 'timeout');
    const view = await renderPayment({ balanceCents: 10_000 });
    await openReview('3000');
    await enterPin();
    return { view, restoreLookup };
  }

  it.each(['timeout', 'lostResponse', 'serverError'] as const)('shows "processing" after a %s', async (failure) => {
    await payWithoutResponse(failure);

    expect(screen.getByText('Processando')).toBeOnTheScreen();
  });

  it('polls until the outcome is known', async () => {
    const { restoreLookup } = await payWithoutResponse('lostResponse');

    restoreLookup();
    await advanceTime(5_000);

    expect(await screen.findByText('Comprovante')).toBeOnTheScreen();
    expect(getBalanceCents()).toBe(7_000);
  });

  it('resends with the same key when the server has no record of it', async () => {
    const { restoreLookup } = await payWithoutResponse('timeout');
    restoreLookup();
    await advanceTime(5_000);

    await enterPin();

    expect(getIdempotencyKeys()).toEqual([getIdempotencyKeys()[0], getIdempotencyKeys()[0]]);
    expect(getBalanceCents()).toBe(7_000);
  });

  it('resumes an identical payment instead of starting another', async () => {
    await payWithoutResponse('lostResponse');
    await pressButton('Entendi');

    await reopenReview();

    expect(screen.getByText('Processando')).toBeOnTheScreen();
  });

  it('announces the outcome after the sheet was closed', async () => {
    const { restoreLookup } = await payWithoutResponse('lostResponse');
    await pressButton('Entendi');

    restoreLookup();
    await advanceTime(5_000);

    expect(screen.getByText('Recebemos seu pagamento')).toBeOnTheScreen();
  });

  it('announces a payment that never arrived', async () => {
    const { restoreLookup } = await payWithoutResponse('timeout');
    await pressButton('Entendi');

    restoreLookup();
    jest.setSystemTime(Date.now() + 5 * 60 * 1000);
    await advanceTime(5_000);

    expect(screen.getByText('Pagamento não realizado')).toBeOnTheScreen();
  });

  it('opens the receipt after a restart', async () => {
    const { view, restoreLookup } = await payWithoutResponse('lostResponse');
    view.unmount();
    restoreLookup();

    await launchApp(view.services, { routes: buildRoutes() });

    expect(await screen.findByText('Comprovante')).toBeOnTheScreen();
    expect(getIdempotencyKeys()).toHaveLength(1);
  });

  it('reopens the review with the same key after a restart', async () => {
    const { view, restoreLookup } = await payWithoutResponse('timeout');
    view.unmount();
    restoreLookup();
    await launchApp(view.services, { routes: buildRoutes() });

    await enterPin();

    expect(getIdempotencyKeys()).toEqual([getIdempotencyKeys()[0], getIdempotencyKeys()[0]]);
  });
});
