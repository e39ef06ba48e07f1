import { screen } from '@testing-library/react-native';

import type { DeviceContact, PermissionState } from '@/services';
import { buildContact, transfers } from '@test/fake-api/handlers/transfer';
import { advanceTime, fakeApi, pressButton, renderApp } from '@test/index';

import { splitIntoBatches } from '../lib/address-book';

const HOUR_MS = 60 * 60 * 1000;

function renderWithAddressBook(route: string, permission: PermissionState, addressBook: DeviceContact[] = []) {
  const contacts = {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => permission),
    listContacts: async () => addressBook,
  };
  return renderApp({ route, services: { contacts } });
}

const getBatches = () => fakeApi.getRequestBodies('post', '/contacts/sync');

describe('contacts sync', () => {
  it('explains before it asks for the permission', async () => {
    const app = await renderWithAddressBook('/transfer/contacts-sync', 'granted');

    expect(await screen.findByText('Quem não usa fica de fora')).toBeOnTheScreen();
    expect(app.services.contacts.requestPermission).not.toHaveBeenCalled();
  });

  it('sends 5,000 contacts in ten batches of one sync', async () => {
    const addressBook = Array.from({ length: 5_000 }, (_, index) => ({ name: 'Ana', phoneNumbers: [`119${index}`] }));
    await renderWithAddressBook('/transfer/contacts-sync', 'granted', addressBook);

    await pressButton('Sincronizar contatos');
    await screen.findByRole('button', { name: 'Desativar sincronização' });

    expect(getBatches().map((batch) => batch.isLastBatch)).toEqual([...Array(9).fill(false), true]);
    expect(new Set(getBatches().map((batch) => batch.syncId)).size).toBe(1);
  });

  it('points to the settings and to typing when the permission is blocked', async () => {
    await renderWithAddressBook('/transfer/contacts-sync', 'blocked');

    await pressButton('Sincronizar contatos');

    expect(await screen.findByText(/digitando o celular ou a chave Pix/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Abrir ajustes' })).toBeOnTheScreen();
  });

  it('shows a failed sync', async () => {
    fakeApi.fail('post', '/contacts/sync');
    await renderWithAddressBook('/transfer/contacts-sync', 'granted');

    await pressButton('Sincronizar contatos');

    expect(await screen.findByRole('alert')).toHaveTextContent('Algo deu errado do nosso lado.');
  });

  it('turns off after a confirmation', async () => {
    Object.assign(transfers, { syncedAt: new Date().toISOString(), contacts: [buildContact()] });
    await renderWithAddressBook('/transfer/contacts-sync', 'granted');

    await pressButton('Desativar sincronização');
    await pressButton('Desativar e apagar');

    expect(await screen.findByRole('button', { name: 'Sincronizar contatos' })).toBeOnTheScreen();
  });

  it('cannot be turned off while the daily sync is running', async () => {
    transfers.syncedAt = new Date(Date.now() - 25 * HOUR_MS).toISOString();
    fakeApi.delay('post', '/contacts/sync');
    await renderWithAddressBook('/transfer', 'granted');

    await pressButton('Encontrar contatos');
    await screen.findByText('Quem não usa fica de fora');

    expect(screen.queryByRole('button', { name: 'Desativar sincronização' })).not.toBeOnTheScreen();
  });

  it.each([
    { elapsedHours: 25, permission: 'granted', expectedBatchCount: 1 },
    { elapsedHours: 23, permission: 'granted', expectedBatchCount: 0 },
    { elapsedHours: 25, permission: 'denied', expectedBatchCount: 0 },
  ] as const)(
    'sends $expectedBatchCount batches from Transfer after $elapsedHours hours with permission $permission',
    async ({ elapsedHours, permission, expectedBatchCount }) => {
      transfers.syncedAt = new Date(Date.now() - elapsedHours * HOUR_MS).toISOString();

      await renderWithAddressBook('/transfer', permission);
      await advanceTime(100);

      expect(getBatches()).toHaveLength(expectedBatchCount);
    },
  );
});

describe('splitIntoBatches', () => {
  it('sends a repeated number once', () => {
    const contact = { name: 'Ana', phoneNumbers: ['11987654321', '11987654321'] };

    expect(splitIntoBatches([contact])).toEqual([[{ name: 'Ana', phone: '11987654321' }]]);
  });

  it('shortens a long name without splitting an emoji', () => {
    const contact = { name: `${'a'.repeat(79)}🌻🌻`, phoneNumbers: ['11987654321'] };

    expect(splitIntoBatches([contact])[0]?.[0]?.name).toBe(`${'a'.repeat(79)}🌻`);
  });

  it('drops a number that the server would refuse', () => {
    expect(splitIntoBatches([{ name: 'Reunião', phoneNumbers: ['1'.repeat(41)] }])).toEqual([[]]);
  });
});
