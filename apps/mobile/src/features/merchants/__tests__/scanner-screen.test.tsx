import { buildMerchantPayment, directory, MERCHANT_CODE, MERCHANT_LINK } from '@test/fake-api/handlers/merchants';
import { createFakeCamera } from '@test/fake-camera';
import { advanceTime, buildPendingUser, fakeApi, pressButton, Refusal, renderApp } from '@test/index';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { AppState, Linking } from 'react-native';

import type { PermissionState } from '@/services';

jest.mock('expo-clipboard');

const RESOLVE_ROUTE = '/payment-codes/resolve';
const UNKNOWN_CODE_MESSAGE = 'Não encontramos nenhuma loja com este código.';

function renderScanner(permission: PermissionState = 'granted') {
  const camera = { ...createFakeCamera(), getPermission: jest.fn().mockResolvedValue(permission) };
  return renderApp({ route: '/pay', services: { camera } });
}

async function scanFrames(text: string, frameCount = 1) {
  const { onScan } = (await screen.findByTestId('camera')).props;
  await act(async () => Array.from({ length: frameCount }, () => onScan(text)));
  await advanceTime(50);
}

async function typeCode(text: string) {
  await pressButton('Digitar');
  fireEvent.changeText(screen.getByLabelText('Código da loja'), text);
  await pressButton('Continuar');
  await advanceTime(50);
}

describe('scanning', () => {
  it("opens the review with the QR code's amount and order", async () => {
    const app = await renderScanner();

    await scanFrames(`${MERCHANT_LINK}?amount=17.90&order=1042`);

    expect(app.getPathname()).toBe(`/m/${MERCHANT_CODE}`);
    expect(app.getSearchParams()).toMatchObject({ amount: '17.90', order: '1042' });
  });

  it('starts one payment for many frames', async () => {
    await renderScanner();

    await scanFrames(MERCHANT_LINK, 20);

    expect(fakeApi.getRequests('post', RESOLVE_ROUTE)).toHaveLength(1);
  });

  it.each([
    {
      target: { kind: 'pix', code: 'ana@example.com' },
      pathname: '/transfer/pix',
      params: { code: 'ana@example.com' },
    },
    { target: { kind: 'boleto', line: '00190.00009 01' }, pathname: '/bills', params: { line: '00190.00009 01' } },
  ] as const)('continues a $target.kind code to $pathname', async ({ target, pathname, params }) => {
    fakeApi.on('post', RESOLVE_ROUTE, () => ({ target }));
    const app = await renderScanner();

    await scanFrames('code');

    expect([app.getPathname(), app.getSearchParams()]).toEqual([pathname, params]);
  });

  it('shows the cause of a refusal', async () => {
    await renderScanner();

    await scanFrames('A1R0R9');

    expect(screen.getByRole('alert')).toHaveTextContent(UNKNOWN_CODE_MESSAGE);
  });

  it('does not resend a refused code that stays in view', async () => {
    await renderScanner();

    await scanFrames('A1R0R9');
    await scanFrames('A1R0R9');

    expect(fakeApi.getRequests('post', RESOLVE_ROUTE)).toHaveLength(1);
  });

  it('reads another code at once after a refusal', async () => {
    const app = await renderScanner();
    await scanFrames('A1R0R9');

    await scanFrames(MERCHANT_LINK);

    expect(app.getPathname()).toBe(`/m/${MERCHANT_CODE}`);
  });

  it('does not reopen the code from which the user has just come back', async () => {
    const app = await renderScanner();
    await scanFrames(MERCHANT_LINK);
    await advanceTime(30_000);

    await act(async () => router.back());
    await scanFrames(MERCHANT_LINK);

    expect(app.getPathname()).toBe('/pay');
  });

  it('turns the camera off behind another screen', async () => {
    await renderScanner();

    await pressButton('Lojas');

    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  it('links an order that the user has paid to its receipt', async () => {
    const payment = buildMerchantPayment({ orderReference: '1042' });
    directory.payments = [payment];
    const app = await renderScanner();
    await scanFrames(`${MERCHANT_LINK}?order=1042`);

    await pressButton(/O pedido 1042 já foi pago/);

    expect(app.getPathname()).toBe(`/receipt/${payment.transactionId}`);
  });

  it('turns the torch on', async () => {
    await renderScanner();

    await pressButton('Acender a lanterna');

    expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
  });
});

describe('other ways to pay', () => {
  it('resolves the code in a gallery image', async () => {
    const app = await renderScanner();
    jest.mocked(app.services.camera.scanImage).mockResolvedValue([MERCHANT_LINK]);

    await pressButton('Galeria');

    expect(await screen.findByText('Padaria Aurora')).toBeOnTheScreen();
  });

  it("skips an image's code that is not a payment", async () => {
    const app = await renderScanner();
    jest.mocked(app.services.camera.scanImage).mockResolvedValue(['https://invoices.example/1042', MERCHANT_LINK]);
    fakeApi.failNext('post', RESOLVE_ROUTE, new Refusal(422, 'payment_code_foreign_link', 'Não abrimos links.'));

    await pressButton('Galeria');

    expect(await screen.findByText('Padaria Aurora')).toBeOnTheScreen();
  });

  it("shows the refusal of an image's first payment code", async () => {
    const app = await renderScanner();
    jest.mocked(app.services.camera.scanImage).mockResolvedValue(['ZZZ-999', MERCHANT_LINK]);

    await pressButton('Galeria');

    expect(await screen.findByRole('alert')).toHaveTextContent(UNKNOWN_CODE_MESSAGE);
  });

  it('says when an image has no code', async () => {
    await renderScanner();

    await pressButton('Galeria');

    expect(screen.getByRole('alert')).toHaveTextContent('Não encontramos nenhum código nessa imagem.');
  });

  it('resolves pasted text', async () => {
    jest.mocked(getStringAsync).mockResolvedValue(MERCHANT_LINK);
    await renderScanner();

    await pressButton('Colar');

    expect(await screen.findByText('Padaria Aurora')).toBeOnTheScreen();
  });

  it('says when the clipboard is empty', async () => {
    jest.mocked(getStringAsync).mockResolvedValue(' ');
    await renderScanner();

    await pressButton('Colar');

    expect(screen.getByRole('alert')).toHaveTextContent(/Não há nada copiado/);
  });

  it('keeps a refused typed code beside its message', async () => {
    await renderScanner();

    await typeCode('A1R0R9');

    expect(screen.getByLabelText('Código da loja')).toHaveDisplayValue('A1R0R9');
    expect(screen.getByRole('alert')).toHaveTextContent(UNKNOWN_CODE_MESSAGE);
  });
});

describe('without the camera', () => {
  it('asks for permission the first time', async () => {
    const app = await renderScanner('undetermined');

    expect(app.services.camera.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('shows the camera when permission is granted at a second request', async () => {
    await renderScanner('denied');

    await pressButton('Permitir câmera');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  it('links to the settings when permission is blocked', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderScanner('blocked');

    await pressButton('Abrir ajustes');

    expect(openSettings).toHaveBeenCalled();
  });

  it('shows the camera on return from the settings', async () => {
    const app = await renderScanner('blocked');
    jest.mocked(app.services.camera.getPermission).mockResolvedValue('granted');
    const [, reportAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    await act(async () => reportAppState('active'));

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  it('still takes a typed code', async () => {
    const app = await renderScanner('blocked');

    await typeCode(MERCHANT_CODE);

    expect(app.getPathname()).toBe(`/m/${MERCHANT_CODE}`);
  });

  it('explains a camera that fails to start', async () => {
    await renderScanner();

    fireEvent(screen.getByTestId('camera'), 'unavailable');

    expect(screen.getByText('A câmera não abriu')).toBeOnTheScreen();
  });

  it.each([
    { state: 'offline', options: { isOnline: false } },
    { state: 'in review', options: { user: buildPendingUser() } },
  ])('leaves only the directory enabled while $state', async ({ options }) => {
    await renderApp({ route: '/pay', ...options });

    expect(screen.queryByTestId('camera')).toBeNull();
    expect(screen.getByRole('button', { name: 'Digitar' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Lojas' })).toBeEnabled();
  });
});
