export { CapsuleOutfitsScreen as default } from '../../../../screens/plan/suggestions/combinations-screens';
