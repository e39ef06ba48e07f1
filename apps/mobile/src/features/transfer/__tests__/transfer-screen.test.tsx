import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { buildContact, buildMoneyRequest, buildRecipient, transfers } from '@test/fake-api/handlers/transfer';
import { advanceTime, buildPendingUser, fakeApi, pressButton, renderApp } from '@test/index';

jest.mock('expo-clipboard');

const BR_CODE = `00020126580014br.gov.bcb.pix${'0'.repeat(80)}6304ABCD`;

async function typeSearch(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(400);
}

const getLookups = () => fakeApi.getRequestBodies('post', '/recipients/lookup');

describe('Transfer', () => {
  it('offers contacts sync when there are no contacts', async () => {
    const app = await renderApp({ route: '/transfer' });

    await pressButton('Encontrar contatos');

    expect(app.getPathname()).toBe('/transfer/contacts-sync');
  });

  it('filters the contacts by name', async () => {
    transfers.contacts = [buildContact('Ana'), buildContact('Bia')];
    await renderApp({ route: '/transfer' });

    await typeSearch('Bia');

    expect(await screen.findByText('Bia')).toBeOnTheScreen();
    expect(screen.queryByText('Ana')).not.toBeOnTheScreen();
  });

  it('says what to do when no contact matches', async () => {
    await renderApp({ route: '/transfer' });

    await typeSearch('Zeca');

    expect(await screen.findByText('Confira o nome ou digite o celular com DDD.')).toBeOnTheScreen();
  });

  it.each([
    ['a phone', '+55 11 98765-4321', /Transferir para esta chave/],
    ['an email key', 'helena+pix@example.com', /Transferir para esta chave/],
    ['an alphanumeric CNPJ', 'AB.CDE.FGH/0001-95', /Transferir para esta chave/],
    ['a BR Code', BR_CODE, /Pagar este código Pix/],
  ])('looks up %s as it was typed', async (_name, text, buttonName) => {
    await renderApp({ route: '/transfer' });
    await typeSearch(text);

    await pressButton(buttonName);

    expect(await screen.findByText('Helena Farias')).toBeOnTheScreen();
    expect(getLookups()).toEqual([{ text }]);
  });

  it('looks up a copied code in one tap', async () => {
    jest.mocked(getStringAsync).mockResolvedValueOnce(` ${BR_CODE}\n`);
    await renderApp({ route: '/transfer' });

    await pressButton('Copia e cola');

    expect(await screen.findByText('Helena Farias')).toBeOnTheScreen();
    expect(getLookups()).toEqual([{ text: BR_CODE }]);
  });

  it('looks a recent recipient up again', async () => {
    const recent = buildRecipient({ name: 'Otávio Ribeiro' });
    transfers.recentRecipients = [recent];
    await renderApp({ route: '/transfer' });

    await pressButton('Otávio Ribeiro, Banco Buriti');
    await advanceTime(50);

    expect(getLookups()).toEqual([{ recentRecipientId: recent.id }]);
  });

  it('shows only the requests that await the user', async () => {
    transfers.moneyRequests = [buildMoneyRequest(), buildMoneyRequest({ counterparty: 'Ana Lima', status: 'paid' })];

    await renderApp({ route: '/transfer' });

    expect(await screen.findByText('João Pereira')).toBeOnTheScreen();
    expect(screen.queryByText('Ana Lima')).not.toBeOnTheScreen();
  });

  it('keeps the cached contacts, disabled, while offline', async () => {
    transfers.contacts = [buildContact('Ana')];

    await renderApp({ route: '/transfer', isOnline: false });

    expect(await screen.findByRole('button', { name: /Ana/ })).toBeDisabled();
  });

  it('disables the shortcuts for a user in review', async () => {
    await renderApp({ route: '/transfer', user: buildPendingUser() });

    expect(await screen.findByRole('button', { name: 'Agência e conta' })).toBeDisabled();
  });

  it('loads the contacts again after an error', async () => {
    transfers.contacts = [buildContact('Ana')];
    const recover = fakeApi.fail('get', '/contacts');
    await renderApp({ route: '/transfer' });
    await advanceTime(2_000);
    recover();

    await pressButton('Tentar de novo');

    expect(await screen.findByText('Ana')).toBeOnTheScreen();
  });
});
