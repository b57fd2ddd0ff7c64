export { CurrencyScreen as default } from '../../../screens/settings/currency-screen';
