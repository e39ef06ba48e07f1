import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner, Button, Chip, LargeAmount, Screen, Text, useIsTextLarge } from '@/shared/components/ui';
import { formatMoney } from '@/shared/lib/money';
import { type RestrictionReason, useMoneyRestriction } from '@/shared/session';

import { useSourceAccount } from '../use-source-account';
import { AmountKeypad } from './amount-keypad';
import { NoteChip } from './note-chip';
import { SourceAccountChip } from './source-account';

export interface AmountEntry {
  amountCents: number;
  note: string | undefined;
  /** Undefined for the main account. */
  sourceAccountId: string | undefined;
}

export interface AmountScreenProps {
  title: string;
  /** Goes above the amount, usually the payee's row. */
  header?: ReactNode;
  initialAmountCents?: number;
  /** Hides the keypad. */
  fixedAmountCents?: number | null;
  initialSourceAccountId?: string;
  /** "fixed" removes the choice of account; "none" also removes the balance check. */
  source?: 'selectable' | 'fixed' | 'none';
  /** An amount that one tap fills in. */
  suggestion?: { label: string; amountCents: number };
  /** Lets the form be submitted with zero. */
  isAmountOptional?: boolean;
  hasNote?: boolean;
  /** The payee does not receive the note. */
  isNotePrivate?: boolean;
  initialNote?: string;
  /** Returns why the amount cannot be used. */
  validateAmount?: (amountCents: number) => string | null | undefined;
  ignoredRestrictions?: RestrictionReason[];
  submitLabel?: string;
  isSubmitting?: boolean;
  onSubmit: (entry: AmountEntry) => void;
  onBack?: () => void;
  /** Goes below the amount. */
  children?: ReactNode;
}

export function AmountScreen(props: AmountScreenProps) {
  const { fixedAmountCents, suggestion, source = 'selectable' } = props;
  const { t } = useTranslation(['payment', 'common']);
  const [typedCents, setTypedCents] = useState(props.initialAmountCents ?? 0);
  const [note, setNote] = useState(props.initialNote ?? '');
  const [sourceAccountId, setSourceAccountId] = useState(props.initialSourceAccountId);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isTextLarge = useIsTextLarge();
  const restriction = useMoneyRestriction({ ignore: props.ignoredRestrictions });
  const { account } = useSourceAccount(sourceAccountId);

  const amountCents = fixedAmountCents ?? typedCents;
  const availableCents = source === 'none' ? undefined : account?.availableCents;

  function getAmountError(): string | null | undefined {
    if (amountCents === 0) return null;
    const shortfallCents = amountCents - (availableCents ?? amountCents);
    if (shortfallCents > 0) return t('shortfall', { amount: formatMoney(shortfallCents) });
    return props.validateAmount?.(amountCents);
  }

  const amountError = getAmountError();
  const isAmountMissing = amountCents === 0 && !props.isAmountOptional;
  const footer = (
    <View className="gap-3">
      {!fixedAmountCents && !isKeyboardVisible && <AmountKeypad valueCents={typedCents} onChange={setTypedCents} />}
      <Button
        label={props.submitLabel ?? t('common:actions.continue')}
        isLoading={props.isSubmitting}
        disabledReason={restriction?.message ?? (isAmountMissing ? t('amount.required') : amountError)}
        onPress={() => props.onSubmit({ amountCents, note: note.trim() || undefined, sourceAccountId })}
      />
    </View>
  );

  return (
    <Screen title={props.title} onBack={props.onBack} footer={footer}>
      {restriction && <Banner message={restriction.message} className="mb-1" />}
      {props.header}
      <View className="grow items-center justify-center gap-1 pt-2">
        <LargeAmount cents={amountCents} size="large" color={amountCents === 0 ? 'mutedText' : 'text'} />
        {availableCents !== undefined && (
          <Text variant="caption" className="text-center">
            {t('amount.available', { amount: formatMoney(availableCents) })}
          </Text>
        )}
        {amountError ? (
          <Text
            variant="caption"
            weight="semibold"
            color="danger"
            role="alert"
            aria-live="polite"
            className="text-center"
          >
            {amountError}
          </Text>
        ) : null}
        <View className={clsx('mt-1.5 max-w-full flex-row justify-center gap-x-2', isTextLarge && 'flex-wrap')}>
          {source === 'selectable' && <SourceAccountChip accountId={sourceAccountId} onChange={setSourceAccountId} />}
          {suggestion && <Chip label={suggestion.label} onPress={() => setTypedCents(suggestion.amountCents)} />}
          {props.hasNote && <NoteChip note={note} isPrivate={props.isNotePrivate} onChange={setNote} />}
        </View>
      </View>
      {props.children}
    </Screen>
  );
}
