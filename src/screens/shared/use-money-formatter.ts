import { useAtomValue } from 'jotai';

import { formatMoney, type MoneyOptions } from '../../domain/text/format-money';
import { useServices } from '../../services/services';
import { settingsAtom } from '../../state/wardrobe-atoms';

/** Returns a function that formats an amount in the user's currency and the device's locale. */
export function useMoneyFormatter(): (amount: number, options?: MoneyOptions) => string {
  const { currency } = useAtomValue(settingsAtom);
  const { languageTag } = useServices().operatingSystem.getRegion();
  return (amount, options) => formatMoney(amount, currency, languageTag, options);
}
