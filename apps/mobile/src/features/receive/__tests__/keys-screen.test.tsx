import { screen, waitFor } from '@testing-library/react-native';

import { buildPixKey, pix } from '@test/fake-api/handlers/pix';
import { buildPendingUser, enterPin, fakeApi, pressButton, Refusal, renderApp } from '@test/index';

const route = '/receive/keys';

describe('Pix keys', () => {
  it("adds the user's CPF", async () => {
    await renderApp({ route });

    await pressButton(/^CPF/);
    await pressButton('Cadastrar');

    expect(await screen.findByText('2 de 5')).toBeOnTheScreen();
  });

  it('shows why the partner refused a key', async () => {
    await renderApp({ route });
    fakeApi.failNext('post', '/pix/keys', new Refusal(409, 'pix_key_in_use', 'Essa chave já está em outra conta.'));

    await pressButton(/^CPF/);
    await pressButton('Cadastrar');

    expect(await screen.findByText('Essa chave já está em outra conta.')).toBeOnTheScreen();
  });

  it('leads to the email verification when there is no email', async () => {
    const app = await renderApp({ route });

    await pressButton(/^E-mail/);

    expect(app.getPathname()).toBe('/profile/email');
  });

  it('disables additions at five keys', async () => {
    pix.keys = Array.from({ length: 5 }, () => buildPixKey({ type: 'evp' }));

    await renderApp({ route });

    expect(await screen.findByRole('button', { name: /^CPF/ })).toBeDisabled();
  });

  it('changes the default key', async () => {
    pix.keys.push(buildPixKey({ type: 'cpf' }));
    await renderApp({ route });

    await pressButton(/^CPF/);
    await pressButton(/Usar como principal/);

    await waitFor(() => expect(screen.getByRole('button', { name: 'CPF' })).toHaveTextContent(/Principal/));
  });

  it('deletes a key with the PIN', async () => {
    await renderApp({ route });
    await pressButton(/^Celular/);
    await pressButton('Excluir chave');

    await enterPin();

    expect(await screen.findByText('0 de 5')).toBeOnTheScreen();
  });

  it('keeps the key after a wrong PIN', async () => {
    await renderApp({ route });
    await pressButton(/^Celular/);
    await pressButton('Excluir chave');

    await enterPin('000000');

    expect(await screen.findByText(/Senha incorreta/)).toBeOnTheScreen();
    expect(pix.keys).toHaveLength(1);
  });

  it('tells a pending user to wait for approval', async () => {
    await renderApp({ route, user: buildPendingUser() });

    expect(await screen.findByText('Disponível assim que seu cadastro for aprovado.')).toBeOnTheScreen();
  });
});
