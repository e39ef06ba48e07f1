import { fireEvent, screen } from '@testing-library/react-native';

import { issuer } from '@test/fake-api/handlers/cards';
import {
  bank,
  buildAccount,
  buildMainAccount,
  fakeApi,
  fillFields,
  pressButton,
  Refusal,
  renderApp,
} from '@test/index';

it('creates a goal and opens it', async () => {
  await renderApp({ route: '/accounts/new' });

  await fillFields({ Nome: 'Viagem', 'Valor da meta (opcional)': '1.000', 'Até quando (opcional)': '25122060' });
  await pressButton('Criar subconta');

  expect(await screen.findByText('Meta de R$ 1.000,00')).toBeOnTheScreen();
  expect(bank.accounts[1]).toMatchObject({ kind: 'goal', name: 'Viagem', goalDate: '2060-12-25' });
});

it("creates a family sub-account with a card in the dependant's name", async () => {
  await renderApp({ route: '/accounts/new' });

  fireEvent.press(screen.getByRole('radio', { name: 'Família' }));
  await fillFields({ Nome: 'Lucas' });
  fireEvent(screen.getByRole('switch', { name: 'Criar cartão virtual' }), 'valueChange', true);
  await pressButton('Criar subconta');

  expect(await screen.findByText('Lucas · Ativo')).toBeOnTheScreen();
  expect(issuer.cards).toMatchObject([{ accountId: bank.accounts[1]?.id }]);
});

describe('name on the linked card', () => {
  async function renderFormWithCard() {
    await renderApp({ route: '/accounts/new' });
    fireEvent(screen.getByRole('switch', { name: 'Criar cartão virtual' }), 'valueChange', true);
  }

  async function submitFamilyAccount() {
    fireEvent.press(screen.getByRole('radio', { name: 'Família' }));
    await fillFields({ Nome: 'Lucas' });
    await pressButton('Criar subconta');
    await screen.findByRole('heading', { name: 'Lucas' });
  }

  it("becomes the dependant's when the kind is chosen after the card", async () => {
    await renderFormWithCard();

    await submitFamilyAccount();

    expect(issuer.cards).toMatchObject([{ holderName: 'Lucas' }]);
  });

  it('stays as the user typed it', async () => {
    await renderFormWithCard();
    await fillFields({ 'Nome no cartão': 'Lucas P Alves' });

    await submitFamilyAccount();

    expect(issuer.cards).toMatchObject([{ holderName: 'Lucas P Alves' }]);
  });
});

it.each([
  ['Nome', ' ', 'Dê um nome para a subconta.'],
  ['Valor da meta (opcional)', '10.000.000', 'A meta pode ser de até R$ 9.999.999,99.'],
  ['Até quando (opcional)', '31/02/2060', 'Digite uma data válida, como 25/12/2030.'],
  ['Até quando (opcional)', '01/01/2020', 'Essa data já passou.'],
  ['Até quando (opcional)', '01/01/2060', 'Informe quanto quer juntar até essa data.'],
])('explains %s = "%s"', async (label, text, expectedMessage) => {
  await renderApp({ route: '/accounts/new' });

  await fillFields({ [label]: text });
  await pressButton('Criar subconta');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the form after a refusal, and accepts another attempt', async () => {
  await renderApp({ route: '/accounts/new' });
  fakeApi.failNext('post', '/accounts', new Refusal(409, 'sub_account_limit_reached', 'Você já tem 10 subcontas.'));

  await fillFields({ Nome: 'Viagem' });
  await pressButton('Criar subconta');

  expect(await screen.findByText('Você já tem 10 subcontas.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Viagem');
  expect(screen.getByRole('button', { name: 'Criar subconta' })).toBeEnabled();
});

it('states the limit instead of the form at ten sub-accounts', async () => {
  const accounts = [buildMainAccount(), ...Array.from({ length: 10 }, () => buildAccount())];
  await renderApp({ route: '/accounts/new', accounts });

  expect(screen.getByText('Você já tem 10 subcontas')).toBeOnTheScreen();
});

describe('editing', () => {
  async function openEditor() {
    const account = buildAccount({ kind: 'goal', name: 'Viagem', goalCents: 100_000, goalDate: '2020-01-01' });
    const app = await renderApp({ route: `/accounts/${account.id}`, accounts: [buildMainAccount(), account] });
    await pressButton('Editar subconta');
    return app;
  }

  it('renames a sub-account whose goal date has passed', async () => {
    await openEditor();

    await fillFields({ Nome: 'Férias' });
    await pressButton('Salvar');

    expect(await screen.findByRole('heading', { name: 'Férias' })).toBeOnTheScreen();
  });

  it('asks before discarding a change of kind', async () => {
    await openEditor();
    fireEvent.press(screen.getByRole('radio', { name: 'Pessoal' }));

    await pressButton('Voltar');

    expect(screen.getByRole('button', { name: 'Descartar' })).toBeOnTheScreen();
  });

  it('asks before discarding changes', async () => {
    const app = await openEditor();
    await fillFields({ Nome: 'Férias' });

    await pressButton('Voltar');
    expect(app.getPathname()).toMatch(/edit$/);
    await pressButton('Descartar');

    expect(await screen.findByRole('heading', { name: 'Viagem' })).toBeOnTheScreen();
  });
});
