import { pressButton, pressKeypad, renderApp } from '@test/index';
import type { ComponentProps } from 'react';

import { Text } from '@/shared/components/ui';
import { definePaymentRequest, PaymentScreen } from '@/shared/payment';

type ScreenProps = Partial<ComponentProps<typeof PaymentScreen>>;

export function buildRoutes(screenProps: ScreenProps = {}) {
  function ExampleScreen() {
    return (
      <PaymentScreen
        title="Transferir"
        hasNote
        buildPayment={({ amountCents, note, sourceAccountId }) => ({
          description: 'Enviar para João Pereira',
          request: definePaymentRequest('/p2p', {
            body: { phone: '+5511912345678', amountCents, note, accountId: sourceAccountId },
          }),
        })}
        {...screenProps}
      />
    );
  }
  return {
    '(app)/(tabs)/index': () => <Text>Início</Text>,
    '(app)/example': ExampleScreen,
    '(app)/receipt/[transactionId]': () => <Text>Comprovante</Text>,
  };
}

export function renderPayment(options: Parameters<typeof renderApp>[0] = {}, screenProps?: ScreenProps) {
  return renderApp({ route: '/example', routes: buildRoutes(screenProps), ...options });
}

export async function openReview(digits = '3000') {
  await pressKeypad(digits);
  await pressButton('Continuar');
}
