import { addWithdrawalCode, withdrawals } from '@test/fake-api/handlers/withdrawals';
import { advanceTime, launchApp, pressButton, renderApp } from '@test/index';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { queryClient } from '@/shared/api';
import { addDays } from '@/shared/lib/dates';

import { buildCashPoint } from './cash-point-factory';

jest.mock('expo-clipboard');

const RIO_CAMERA = { center: { latitude: -22.9, longitude: -43.2 }, zoom: 11 };
const MANAUS = { latitude: -3.1, longitude: -60.02 };
const CASH_POINTS = [
  buildCashPoint({ id: 'manaus', name: 'Posto Buriti', category: 'fuel_station', state: 'AM', ...MANAUS }),
  buildCashPoint({ id: 'far', name: 'Farmácia Sabiá', category: 'pharmacy', latitude: -22.92, opensAt: '08:00' }),
  buildCashPoint({ id: 'near', name: 'Mercado Jatobá', latitude: -22.903 }),
];

function renderMap({ cashPoints = CASH_POINTS, isSample = false, services = {}, ...options } = {}) {
  const loadCashPoints = jest.fn().mockResolvedValue(cashPoints);
  return renderApp({
    route: '/withdraw/map',
    services: { cashPoints: { isSample, loadCashPoints }, ...services },
    ...options,
  });
}

function buildLocationService({ recentLocation = null, result = { status: 'denied' } }) {
  return { location: { getRecentLocation: async () => recentLocation, requestLocation: async () => result } };
}

async function getMapProps() {
  return (await screen.findByTestId('map', { includeHiddenElements: true })).props;
}

async function callMapHandler(name, argument) {
  const props = await getMapProps();
  await act(async () => props[name](argument));
  await advanceTime(50);
}

function listPointNames() {
  return screen.queryAllByText(/Jatobá|Sabiá|Buriti/).map((text) => text.props.children);
}

it("lists the points nearest to the map's centre with their distance", async () => {
  await renderMap();

  await callMapHandler('onCameraChange', RIO_CAMERA);

  expect(listPointNames()).toEqual(['Mercado Jatobá', 'Farmácia Sabiá', 'Posto Buriti']);
  expect(screen.getByText('330 m')).toBeOnTheScreen();
  expect(screen.getByText('2,2 km')).toBeOnTheScreen();
});

it('shows the attribution', async () => {
  await renderMap();

  expect(await screen.findByText('© OpenStreetMap contributors, GeoNames')).toBeOnTheScreen();
});

it('applies a filter to both the list and the map', async () => {
  await renderMap();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Farmácia' }));

  expect(listPointNames()).toEqual(['Farmácia Sabiá']);
  expect(JSON.parse((await getMapProps()).pointsGeoJson).features).toHaveLength(1);
});

it('offers to clear filters that match nothing', async () => {
  await renderMap();
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Lotérica' }));

  await pressButton('Limpar filtros');

  expect(listPointNames()).toHaveLength(3);
});

it('shows the details and the marker of a point pressed on the map', async () => {
  await renderMap();
  await callMapHandler('onCameraChange', RIO_CAMERA);

  await callMapHandler('onPointPress', 'near');

  expect(screen.getByText('Mercado · 330 m do centro do mapa')).toBeOnTheScreen();
  expect(screen.getByText('Aberto')).toBeOnTheScreen();
  expect((await getMapProps()).marker.id).toBe('near');
});

it('copies the full address of a point selected in the list', async () => {
  await renderMap();
  await pressButton(/Mercado Jatobá/);

  await pressButton('Copiar endereço');

  expect(setStringAsync).toHaveBeenCalledWith('Rua das Flores, 120, Rio de Janeiro - RJ');
});

it('shows the day of the last withdrawal at the selected point', async () => {
  withdrawals.lastWithdrawalDates.near = addDays(Date.now(), -1);

  await renderMap({ route: '/withdraw/map?cashPointId=near' });

  expect(await screen.findByText('Último saque aqui')).toBeOnTheScreen();
  expect(screen.getByText('Ontem')).toBeOnTheScreen();
});

it('shows a point offline, without its last withdrawal', async () => {
  await renderMap({ isOnline: false });

  await callMapHandler('onPointPress', 'near');

  expect(screen.getByText('Rua das Flores, 120')).toBeOnTheScreen();
  expect(screen.queryByText(/aqui/)).toBeNull();
});

it("moves to the user's location", async () => {
  await renderMap({ services: buildLocationService({ result: { status: 'found', coordinates: MANAUS } }) });

  await pressButton('Minha localização');
  await advanceTime(50);

  expect(listPointNames()[0]).toBe('Posto Buriti');
});

it('keeps the list when the location permission is denied', async () => {
  await renderMap();

  await pressButton('Minha localização');

  expect(await screen.findByText('Sem acesso à localização')).toBeOnTheScreen();
  expect(listPointNames()).toHaveLength(3);
});

it('opens at the last position after a restart', async () => {
  const app = await renderMap();
  await callMapHandler('onCameraChange', RIO_CAMERA);
  app.unmount();
  queryClient.clear();

  await launchApp(app.services, { route: '/withdraw/map' });

  expect((await getMapProps()).initialCamera).toEqual(RIO_CAMERA);
});

it('labels the sample list', async () => {
  await renderMap({ isSample: true });

  expect(await screen.findByText('Exemplo')).toBeOnTheScreen();
});

it('says that no list is available until one is imported', async () => {
  await renderMap({ cashPoints: [] });

  expect(await screen.findByText('Lista de pontos indisponível')).toBeOnTheScreen();
});

it('leads back to the active code', async () => {
  addWithdrawalCode();
  const app = await renderMap();

  await pressButton('Ver meu código');

  expect(app.getPathname()).toBe('/withdraw');
});

it('names the nearest open point on Withdraw when the location is known', async () => {
  await renderMap({ route: '/withdraw', services: buildLocationService({ recentLocation: RIO_CAMERA.center }) });

  expect(await screen.findByText('330 m · 24 horas')).toBeOnTheScreen();
});

it('does not load the points at start-up', async () => {
  const app = await renderMap({ route: '/' });

  expect(app.services.cashPoints.loadCashPoints).not.toHaveBeenCalled();
});
