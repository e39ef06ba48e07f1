import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AmountField, BarChart, Button, Sheet, ToastHost } from '..';

function ControlHost({ children }: PropsWithChildren) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <View>
        <ToastHost />
        {children}
      </View>
    </SafeAreaInsetsContext>
  );
}

function renderControl(control: ReactElement) {
  render(control, { wrapper: ControlHost });
}

function ControlledAmountField() {
  const [cents, setCents] = useState(0);
  return <AmountField label="Valor" valueCents={cents} onChangeCents={setCents} />;
}

describe('Button', () => {
  it('acts once on a double tap', () => {
    const onPress = jest.fn();
    renderControl(<Button label="Pagar" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button'));
    fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('ignores a tap while loading', () => {
    const onPress = jest.fn();
    renderControl(<Button label="Pagar" isLoading onPress={onPress} />);

    fireEvent.press(screen.getByRole('button'));

    expect(screen.getByRole('button')).toBeBusy();
    expect(onPress).not.toHaveBeenCalled();
  });

  it('shows the reason instead of acting while disabled', () => {
    const onPress = jest.fn();
    renderControl(<Button label="Pagar" disabledReason="Sem internet" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Pagar', disabled: true }));

    expect(screen.getByRole('alert')).toHaveTextContent('Sem internet');
    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('Sheet', () => {
  it('shows a toast once while it is open', () => {
    renderControl(
      <Sheet isOpen onClose={jest.fn()}>
        <Button label="Pagar" disabledReason="Sem internet" onPress={jest.fn()} />
      </Sheet>,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Pagar' }));

    expect(screen.getAllByText('Sem internet', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('waits for the sheet that it replaces to be dismissed', () => {
    const buildSheet = (title: string) => <Sheet key={title} isOpen title={title} onClose={jest.fn()} />;
    renderControl(buildSheet('Primeira'));

    screen.rerender(buildSheet('Segunda'));

    expect(screen.queryByText('Segunda')).toBeNull();
    act(() => jest.advanceTimersByTime(100));
    expect(screen.getByText('Segunda')).toBeOnTheScreen();
  });
});

describe('AmountField', () => {
  it('enters typed digits from the right', () => {
    renderControl(<ControlledAmountField />);

    for (const text of ['1', '0,017', '0,179']) fireEvent.changeText(screen.getByLabelText('Valor'), text);

    expect(screen.getByLabelText('Valor')).toHaveDisplayValue('1,79');
  });

  it('reads pasted text as reais', () => {
    renderControl(<ControlledAmountField />);

    fireEvent.changeText(screen.getByLabelText('Valor'), 'R$ 1.234');

    expect(screen.getByLabelText('Valor')).toHaveDisplayValue('1.234,00');
  });

  it('names the cause when pasted text is refused', () => {
    renderControl(<ControlledAmountField />);

    fireEvent.changeText(screen.getByLabelText('Valor'), '-R$ 10,00');

    expect(screen.getByRole('alert')).toHaveTextContent('O valor não pode ser negativo.');
  });
});

describe('BarChart', () => {
  function renderChart(values: number[], onSelectIndex = jest.fn()) {
    renderControl(
      <BarChart
        label="Gráfico"
        groups={values.map((value) => ({ label: 'seg', values: [value] }))}
        seriesColors={['primary']}
        selectedIndex={null}
        valueText=""
        onSelectIndex={onSelectIndex}
      />,
    );
    fireEvent(screen.getByRole('slider'), 'layout', { nativeEvent: { layout: { width: 300 } } });
  }

  it('selects the group under the finger', () => {
    const onSelectIndex = jest.fn();
    renderChart([100, 100, 100], onSelectIndex);

    fireEvent(screen.getByRole('slider'), 'responderMove', { nativeEvent: { locationX: 250 } });

    expect(onSelectIndex).toHaveBeenCalledWith(2);
  });

  it.each([
    ['breaks a bar above twice the next largest', [100, 201, 50], 1],
    ['keeps a bar of twice the next largest whole', [100, 200, 50], 0],
    ['keeps the only bar whole', [0, 200, 0], 0],
  ])('%s', (_name, values, expectedBreakCount) => {
    renderChart(values);

    expect(screen.queryAllByTestId('bar-break')).toHaveLength(expectedBreakCount);
  });
});
