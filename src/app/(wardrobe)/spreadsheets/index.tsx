export { SpreadsheetsScreen as default } from '../../../screens/spreadsheets/spreadsheets-screen';
