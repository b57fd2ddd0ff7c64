export { ImportScreen as default } from '../../../screens/spreadsheets/import/import-screen';
