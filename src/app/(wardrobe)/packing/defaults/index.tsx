export { DefaultRowsScreen as default } from '../../../../screens/plan/packing/default-rows-screen';
