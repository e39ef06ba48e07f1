import { capture } from '../support/capture';
import { enterPin, expect, pressKeypad, setDevSetting, test } from '../support/fixtures';
import type { TestUser } from '../support/simulator';
import { MARINA_PHONE } from '../support/seeded-users';

const LONG_NAME = 'Maria Aparecida da Conceição Albuquerque de Vasconcelos Neta';

test('transfer to a contact', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(MARINA_PHONE), '/transfer');
  await expect(page.getByText('Recentes')).toBeVisible();
  await capture(page, 'recipients');

  await page.getByRole('button', { name: /^Ana Lima \(31\)/ }).click();
  await pressKeypad(page, '8500');
  await capture(page, 'amount');

  await page.getByRole('button', { name: 'Continuar' }).click();
  await enterPin(page, '271');
  await capture(page, 'review');
});

test('Pix to a key', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(MARINA_PHONE), '/transfer');
  await page.getByRole('searchbox').fill('11987654374');
  await expect(page.getByText('Ana Lima')).toBeHidden();
  await capture(page, 'typed-key');

  await page.getByRole('button', { name: /Transferir para esta chave/ }).click();
  await expect(page.getByText('É um CPF ou um celular?')).toBeVisible();
  await capture(page, 'key-type');

  await page.getByRole('button', { name: /^CPF/ }).click();
  await pressKeypad(page, '12000');
  await capture(page, 'first-time-amount');

  await page.getByRole('button', { name: 'Continuar' }).click();
  await enterPin(page, '27');
  await capture(page, 'first-time-review');
});

test('Pix codes', async ({ page, simulator, openApp }) => {
  const { code } = await simulator.post<{ code: string }>('/pix/external-charges', { amountCents: 4_590 });
  await openApp(await simulator.signIn(MARINA_PHONE), `/transfer/pix?code=${encodeURIComponent(code)}`);
  await expect(page.getByRole('button', { name: 'Continuar' })).toBeVisible();
  await capture(page, 'charge');

  await page.goto('/transfer/pix?code=unknown@example.com');
  await expect(page.getByText('Não deu para continuar')).toBeVisible();
  await capture(page, 'unknown-key');
});

test('bank account', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(MARINA_PHONE), '/transfer/bank-account');
  await expect(page.getByText('Banco Buriti')).toBeVisible();
  await capture(page, 'institutions');

  await page.getByText('Banco Buriti').click();
  await page.getByLabel('Agência', { exact: true }).fill('1204');
  await page.getByLabel('Conta com dígito').fill('45678-9');
  await page.getByLabel('CPF ou CNPJ de quem recebe').fill('52998224726');
  await page.getByRole('button', { name: 'Continuar' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'bank-account');
});

test('money requests', async ({ page, simulator, openApp }) => {
  await openApp(await simulator.signIn(MARINA_PHONE), '/transfer/requests');
  await expect(page.getByText('A pagar')).toBeVisible();
  await capture(page, 'requests');

  await page.getByText('A pagar').click();
  await expect(page.getByText('Vale até')).toBeVisible();
  await capture(page, 'request');

  await page.goto('/transfer/requests/new');
  await page.getByRole('button', { name: /^Carla Souza \(21\)/ }).click();
  await pressKeypad(page, '2500');
  await capture(page, 'new-request');
});

test('long names and large amounts', async ({ page, simulator, openApp, createApi }) => {
  const user = await simulator.createUser({ balanceCents: 999_999_999 });
  const contact = await simulator.createUser({ name: LONG_NAME });
  const syncContact = async (owner: TestUser, { name, phone }: TestUser) => {
    const api = createApi(owner);
    await api.post('/contacts/sync', { syncId: owner.id, entries: [{ name, phone }], isLastBatch: true });
    return (await api.get<{ items: { id: string }[] }>('/contacts')).items[0]?.id;
  };
  await syncContact(user, contact);
  await createApi(contact).post('/money-requests', {
    contactId: await syncContact(contact, user),
    amountCents: 4_999_999,
    note: 'Sua parte do aluguel da casa de praia, da gasolina, do pedágio e das compras do mercado',
  });

  await openApp(user, '/transfer');
  await expect(page.getByText('A pagar')).toBeVisible();
  await capture(page, 'long-name-recipients');

  await page.getByText('A pagar').click();
  await expect(page.getByText('Vale até')).toBeVisible();
  await capture(page, 'long-name-request');

  await page.goto(`/transfer/pix?code=${encodeURIComponent(contact.phone)}`);
  await pressKeypad(page, '99999');
  await capture(page, 'long-name-amount');

  await page.getByRole('button', { name: 'Continuar' }).click();
  await enterPin(page, '27');
  await capture(page, 'long-name-review');
});

test('limits', async ({ page, simulator, openApp }) => {
  const marina = await simulator.signIn(MARINA_PHONE);
  await openApp(marina, '/limits');
  await page.getByRole('button', { name: 'Alterar limite noturno' }).click();
  await pressKeypad(page, '200000');
  await capture(page, 'limit-editor');

  await page.getByRole('button', { name: 'Continuar' }).click();
  await enterPin(page, marina.pin);
  await expect(page.getByText(/Sobe para/)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/Sobe para/)).toBeVisible();
  await capture(page, 'limits');
});

test('contacts sync', async ({ page, simulator, openApp }) => {
  await setDevSetting(page, 'contacts', JSON.stringify([{ name: 'Marina', phoneNumbers: [MARINA_PHONE] }]));
  await openApp(await simulator.createUser(), '/transfer');
  await expect(page.getByText('Nenhum contato ainda')).toBeVisible();
  await capture(page, 'no-contacts');

  await page.getByRole('button', { name: 'Encontrar contatos' }).click();
  await expect(page.getByText('Veja quem já usa a Ciranda')).toBeVisible();
  await capture(page, 'sync-off');

  await page.getByRole('button', { name: 'Sincronizar contatos' }).click();
  await expect(page.getByText('1 contato usa a Ciranda')).toBeVisible();
  await capture(page, 'sync-on');
});

test('pending transfers in the console', async ({ openConsole }) => {
  const page = await openConsole('/console/pending-transfers');
  await capture(page, 'console-pending-transfers');

  await page.getByRole('link', { name: 'Pedro Martins' }).click();
  await expect(page.getByText('Registrar resposta escrita')).toBeVisible();
  await capture(page, 'console-pending-transfer');
});
