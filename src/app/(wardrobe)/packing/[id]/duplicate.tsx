export { DuplicatePackingListScreen as default } from '../../../../screens/plan/packing/packing-form-screens';
