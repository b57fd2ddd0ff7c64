export { QuickAddScreen as default } from '../../../screens/intake/quick-add/quick-add-screen';
