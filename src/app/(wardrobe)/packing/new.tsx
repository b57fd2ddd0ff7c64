export { NewPackingListScreen as default } from '../../../screens/plan/packing/packing-form-screens';
