import type { ReactNode } from 'react';
import { parseMoney } from '../../domain/billing/money';
import { useLanguage } from '../../hooks/useT';
import type { Currency } from '../../types/billing';
import { formatMoney } from '../../utils/money';
import { TextBox, type TextBoxProps } from '../ui/TextBox';
import { Txt } from '../ui/Txt';

/** Shows, beside what is typed, the amount that it was read as. */
export function MoneyBox({ currency, ...box }: TextBoxProps & { currency: Currency }): ReactNode {
  const language = useLanguage();
  const amount = parseMoney(box.value, currency);
  const reading = <Txt kind="secondary">{amount === null ? currency : formatMoney(amount, currency, language)}</Txt>;
  return <TextBox {...box} inputMode="decimal" maxLength={20} selectTextOnFocus trailing={reading} />;
}
