import { fireEvent, screen } from '@testing-library/react-native';
import { buildNotification, inbox } from '@test/fake-api/handlers/notifications';
import { advanceTime, emitRefetch, fakeApi, pressButton, renderApp } from '@test/index';

import { useHideBalanceStore } from '@/shared/lib/hide-balance';

async function deliverNotification(overrides = {}) {
  const notification = buildNotification({ title: 'Você recebeu R$ 48,00', ...overrides });
  inbox.notifications = [notification, ...inbox.notifications];
  await emitRefetch('notifications');
  await advanceTime(50);
  return notification;
}

beforeEach(() => useHideBalanceStore.setState({ isBalanceHidden: false }));

describe('list', () => {
  it('opens the subject of a pressed notification', async () => {
    const notification = buildNotification();
    inbox.notifications = [notification];
    const app = await renderApp({ route: '/notifications' });

    await pressButton(/Você recebeu/);

    expect(app.getPathname()).toBe(`/receipt/${notification.subjectId}`);
  });

  it('marks a pressed notification as read', async () => {
    const notification = buildNotification();
    inbox.notifications = [notification];
    await renderApp({ route: '/notifications' });

    await pressButton(/Você recebeu/);

    expect(notification.isRead).toBe(true);
  });

  it('marks all notifications as read', async () => {
    inbox.notifications = [buildNotification(), buildNotification()];
    await renderApp({ route: '/notifications' });
    expect(screen.getAllByLabelText('Não lida')).toHaveLength(2);

    await pressButton('Marcar todas como lidas');
    await advanceTime(50);

    expect(screen.queryByLabelText('Não lida')).not.toBeOnTheScreen();
  });

  it('masks amounts while the balance is hidden', async () => {
    useHideBalanceStore.setState({ isBalanceHidden: true });
    inbox.notifications = [buildNotification({ title: 'Você recebeu R$ 1.030,00.' })];

    await renderApp({ route: '/notifications' });

    expect(screen.getByText('Você recebeu R$ ••••.')).toBeOnTheScreen();
  });

  it('shows the empty state', async () => {
    await renderApp({ route: '/notifications' });

    expect(screen.getByText('Nenhuma notificação ainda')).toBeOnTheScreen();
  });

  it('offers a retry after an error', async () => {
    fakeApi.fail('get', '/notifications');

    await renderApp({ route: '/notifications' });
    await advanceTime(2_000);

    expect(screen.getByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
  });
});

describe('toast', () => {
  it('announces a new notification and opens its subject', async () => {
    const app = await renderApp();
    const notification = await deliverNotification();

    fireEvent.press(screen.getByText('Você recebeu R$ 48,00'));
    await advanceTime(50);

    expect(app.getPathname()).toBe(`/receipt/${notification.subjectId}`);
  });

  it('does not announce what arrived while the app was closed', async () => {
    inbox.notifications = [buildNotification()];

    await renderApp();

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('does not announce a notification over the list', async () => {
    await renderApp({ route: '/notifications' });

    await deliverNotification();

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('does not repeat the decision that the registration status shows', async () => {
    await renderApp({ route: '/registration/status' });

    await deliverNotification({ subjectType: 'profile' });

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
