export { WornItemsScreen as default } from '../../../screens/insights/worn-items-screen';
