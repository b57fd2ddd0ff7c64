export { LicensesScreen as default } from '../../../screens/more/licenses-screen';
