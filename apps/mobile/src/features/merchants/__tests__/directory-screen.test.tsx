import { buildMerchant, directory, MERCHANT_CODE } from '@test/fake-api/handlers/merchants';
import { advanceTime, fakeApi, pressButton, renderApp } from '@test/index';
import { fireEvent, screen } from '@testing-library/react-native';

beforeEach(() => {
  directory.merchants = [buildMerchant(), buildMerchant({ code: 'A1R0R9', name: 'Ótica Sol', category: 'health' })];
});

async function searchDirectory(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(500);
  await advanceTime(50);
}

it('heads the favorites and the other merchants separately', async () => {
  directory.favoriteCodes.add(MERCHANT_CODE);

  await renderApp({ route: '/merchants' });

  expect(screen.getByRole('heading', { name: 'Favoritas' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'De A a Z' })).toBeOnTheScreen();
});

it('filters by the search text', async () => {
  await renderApp({ route: '/merchants' });

  await searchDirectory('Sol');

  expect(screen.getByText('Ótica Sol')).toBeOnTheScreen();
  expect(screen.queryByText('Padaria Aurora')).toBeNull();
});

it('filters by category', async () => {
  await renderApp({ route: '/merchants' });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Saúde' }));

  expect(await screen.findByText('Ótica Sol')).toBeOnTheScreen();
  expect(screen.queryByText('Padaria Aurora')).toBeNull();
});

it('clears a search without results', async () => {
  await renderApp({ route: '/merchants' });
  await searchDirectory('marcenaria');

  await pressButton('Ver todas as lojas');

  expect(await screen.findByText('Padaria Aurora')).toBeOnTheScreen();
});

it("opens a merchant's screen", async () => {
  const app = await renderApp({ route: '/merchants' });

  await pressButton(/Padaria Aurora/);

  expect(app.getPathname()).toBe(`/merchants/${MERCHANT_CODE}`);
});

it('shows an empty state without merchants', async () => {
  directory.merchants = [];

  await renderApp({ route: '/merchants' });

  expect(screen.getByText('Nenhuma loja credenciada ainda')).toBeOnTheScreen();
});

it('offers a retry after a failure', async () => {
  fakeApi.fail('get', '/merchants', 'serverError');
  await renderApp({ route: '/merchants' });

  await advanceTime(2_000);

  expect(screen.getByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
});

it('keeps the cached list with its stamp while offline', async () => {
  await renderApp({ route: '/merchants', isOnline: false });

  expect(screen.getByText('Padaria Aurora')).toBeOnTheScreen();
  expect(screen.getByText(/atualizado às/)).toBeOnTheScreen();
});
