import { identity } from '@test/fake-api/handlers/identity';
import {
  advanceTime,
  bank,
  buildApprovedUser,
  buildPendingUser,
  emitRefetch,
  enterPin,
  fakeApi,
  fillFields,
  pressButton,
  Refusal,
  renderApp,
} from '@test/index';
import { screen } from '@testing-library/react-native';

import {
  createPin,
  NEW_PIN,
  PERSONAL_DATA,
  submitFields,
  submitPersonalDataAndAddress,
  submitPhotosAndPin,
  takePhoto,
  verifyPhone,
} from './steps';

async function openRegistration() {
  identity.isPhoneRegistered = false;
  const app = await renderApp({ user: null });
  await pressButton('Entrar com meu celular');
  await verifyPhone();
  return app;
}

async function registerUser() {
  const app = await openRegistration();
  await submitPersonalDataAndAddress();
  await submitPhotosAndPin();
  return app;
}

describe('form', () => {
  it('sends the application and shows the waiting screen', async () => {
    await registerUser();

    expect(fakeApi.getRequests('post', '/registration')[0].form).toMatchObject({
      name: 'Joana Ferreira',
      birthDate: '1990-04-23',
      postalCode: '50030230',
      state: 'PE',
      pin: NEW_PIN,
      isRecycledNumber: 'false',
    });
    expect(screen.getByRole('heading', { name: 'Cadastro em análise' })).toBeOnTheScreen();
  });

  it.each([
    ['a single name', { 'Nome completo': 'Joana' }, /nome completo/],
    ['a digit in the name', { 'Nome completo': 'Joana Si1va' }, /nome completo/],
    ['a wrong check digit', { CPF: '52998224726' }, /CPF não é válido/],
    ['a repeated CPF', { CPF: '11111111111' }, /CPF não é válido/],
    ['a date that does not exist', { 'Data de nascimento': '31021990' }, /Confira a data/],
    ['a minor', { 'Data de nascimento': `0101${new Date().getFullYear() - 17}` }, /18 anos ou mais/],
  ])('explains %s', async (_name, fields, message) => {
    await openRegistration();

    await submitFields({ ...PERSONAL_DATA, ...fields });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('keeps the data when going back a step', async () => {
    await openRegistration();
    await submitFields(PERSONAL_DATA);

    await pressButton('Voltar');

    expect(screen.getByLabelText('CPF')).toHaveDisplayValue('529.982.247-25');
  });

  it('asks before discarding typed data', async () => {
    await openRegistration();
    await fillFields({ 'Nome completo': 'Joana' });

    await pressButton('Voltar');

    expect(screen.getByText('Sair sem terminar?')).toBeOnTheScreen();
  });

  it('offers the gallery when the camera is denied', async () => {
    const { services } = await openRegistration();
    await submitPersonalDataAndAddress();
    await takePhoto();
    jest.mocked(services.imagePicker.takePhoto).mockResolvedValue({ status: 'denied' });

    await pressButton('Tirar foto');
    await advanceTime(400);
    await pressButton('Escolher da galeria');

    expect(screen.getByRole('button', { name: 'Usar esta foto' })).toBeOnTheScreen();
  });

  it.each([
    ['a weak PIN', ['230490'], /data de nascimento/],
    ['two different PINs', [NEW_PIN, '905173'], /não são iguais/],
  ])('refuses %s', async (_name, pins, message) => {
    await openRegistration();
    await submitPersonalDataAndAddress();
    await takePhoto();
    await takePhoto();

    for (const pin of pins) await enterPin(pin);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('returns to a photo that the server refused', async () => {
    fakeApi.failNext(
      'post',
      '/registration',
      new Refusal(413, 'image_too_large', 'Foto grande demais.', { field: 'selfie' }),
    );

    await registerUser();

    expect(screen.getByText('Agora, uma selfie')).toBeOnTheScreen();
    expect(screen.getByText('Foto grande demais.')).toBeOnTheScreen();
  });

  it('resends the same data after a timeout', async () => {
    fakeApi.failNext('post', '/registration', 'timeout');
    await registerUser();

    await enterPin(NEW_PIN);
    await advanceTime(100);

    expect(screen.getByRole('heading', { name: 'Cadastro em análise' })).toBeOnTheScreen();
  });

  it('keeps the data while an expired verification is renewed', async () => {
    fakeApi.failNext('post', '/registration', new Refusal(401, 'verification_expired', 'A confirmação venceu.'));
    await registerUser();

    await verifyPhone();
    await createPin();

    expect(fakeApi.getRequests('post', '/registration')[1].form.name).toBe('Joana Ferreira');
  });

  it('marks the number as recycled after "This is not my account"', async () => {
    await renderApp({ user: null, route: '/sign-in' });
    await verifyPhone();
    await pressButton('Esta conta não é minha');
    await pressButton('Abrir minha conta');

    await submitPersonalDataAndAddress();
    await submitPhotosAndPin();

    expect(fakeApi.getRequests('post', '/registration')[0].form.isRecycledNumber).toBe('true');
  });
});

describe('status', () => {
  const route = '/registration/status';
  const rejectedUser = buildApprovedUser({ status: 'rejected', rejectReason: 'A foto está desfocada.' });

  it('links to the read-only Home', async () => {
    const app = await renderApp({ route, user: buildPendingUser() });

    await pressButton('Conhecer o app');

    expect(app.getPathname()).toBe('/');
  });

  it.each([
    ['the live event', () => emitRefetch('me')],
    ['polling', () => advanceTime(5_000)],
  ])('shows the approval through %s', async (_name, waitForUpdate) => {
    await renderApp({ route, user: buildPendingUser() });
    bank.user = buildApprovedUser();

    await waitForUpdate();

    expect(await screen.findByText('Tudo pronto, Marina!')).toBeOnTheScreen();
  });

  it('shows the reason of a rejection', async () => {
    await renderApp({ route, user: rejectedUser });

    expect(screen.getByText('A foto está desfocada.')).toBeOnTheScreen();
  });

  it('resubmits with the earlier data filled in', async () => {
    await renderApp({ route, user: rejectedUser });
    await pressButton('Corrigir e reenviar');

    await pressButton('Continuar');
    await pressButton('Continuar');
    await submitPhotosAndPin();

    expect(fakeApi.getRequests('post', '/registration/resubmission')[0].form.name).toBe('Marina Alves');
    expect(screen.getByRole('heading', { name: 'Cadastro em análise' })).toBeOnTheScreen();
  });
});
